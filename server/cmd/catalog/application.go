package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
)

const usage = `Usage: catalog COMMAND [OPTIONS]

  validate [--content-directory DIR]                       Report every content error
  export --output-directory DIR [--content-directory DIR]  Write the catalog as JSON, without audio
  migrate [--create-database]                              Apply the database migrations
  publish [--content-directory DIR]                        Render missing audio and commit a release
  serve                                                    Serve the newest release over HTTP

Environment: DATABASE_URL, AUDIO_DIRECTORY, LISTEN_ADDRESS, SPEECH_COMMAND. See docs/server.md.
`

const (
	exitSuccess = 0
	exitFailure = 1
	exitUsage   = 2
)

var errUsage = errors.New("invalid usage")

// application holds the streams and the configuration of the process.
type application struct {
	stdout io.Writer
	stderr io.Writer
	config config
}

// run executes one command and returns its exit status.
func (app application) run(ctx context.Context, arguments []string) int {
	err := app.runCommand(ctx, arguments)
	switch {
	case err == nil:
		return exitSuccess
	case errors.Is(err, flag.ErrHelp):
		fmt.Fprint(app.stdout, usage)
		return exitSuccess
	case errors.Is(err, errUsage):
		fmt.Fprintf(app.stderr, "catalog: %v\n\n%s", err, usage)
		return exitUsage
	case ctx.Err() != nil:
		fmt.Fprintln(app.stderr, "catalog: interrupted")
		return exitFailure
	default:
		fmt.Fprintf(app.stderr, "catalog: %v\n", err)
		return exitFailure
	}
}

func (app application) runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return fmt.Errorf("%w: a command is required", errUsage)
	}
	switch command, options := arguments[0], arguments[1:]; command {
	case "validate":
		return app.runValidate(options)
	case "export":
		return app.runExport(options)
	case "migrate":
		return app.runMigrate(ctx, options)
	case "publish":
		return app.runPublish(ctx, options)
	case "serve":
		return app.runServe(ctx, options)
	case "help", "-h", "--help":
		return flag.ErrHelp
	default:
		return fmt.Errorf("%w: unknown command %q", errUsage, command)
	}
}

func parseOptions(flags *flag.FlagSet, options []string) error {
	flags.SetOutput(io.Discard)
	if err := flags.Parse(options); err != nil {
		return fmt.Errorf("%w: %w", errUsage, err)
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("%w: unexpected argument %q", errUsage, flags.Arg(0))
	}
	return nil
}
