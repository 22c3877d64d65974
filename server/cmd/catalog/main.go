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
	app := application{stdout: os.Stdout, stderr: os.Stderr, config: loadConfig()}
	exitStatus := app.run(ctx, os.Args[1:])
	stop()
	os.Exit(exitStatus)
}
