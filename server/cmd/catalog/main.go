// Command catalog validates, exports, publishes and serves the Vidhivat catalog.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process at once.
	context.AfterFunc(ctx, stop)

	app := application{stdout: os.Stdout, stderr: os.Stderr, getenv: os.Getenv}
	os.Exit(app.run(ctx, os.Args[1:]))
}
