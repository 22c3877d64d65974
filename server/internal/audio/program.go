package audio

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"
	"regexp"
	"strings"
	"time"
)

const programTimeout = 5 * time.Minute

var versionPattern = regexp.MustCompile(`\d+\.\d+\S*`)

// runProgram passes input on standard input, without a shell, and returns the standard output.
func runProgram(ctx context.Context, program string, arguments []string, input []byte) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, programTimeout)
	defer cancel()

	command := exec.CommandContext(ctx, program, arguments...)
	command.Stdin = bytes.NewReader(input)
	command.WaitDelay = 5 * time.Second // A child of a killed program may hold the pipes open.
	output, err := command.Output()
	if ctx.Err() != nil {
		return nil, fmt.Errorf("run %s: %w", program, ctx.Err())
	}
	if exitError, ok := errors.AsType[*exec.ExitError](err); ok && len(exitError.Stderr) > 0 {
		return nil, fmt.Errorf("run %s: %w: %s", program, err, strings.Join(strings.Fields(string(exitError.Stderr)), " "))
	}
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", program, err)
	}
	return output, nil
}

// getProgramVersion returns only the version number, since the rest of the banner varies by machine.
func getProgramVersion(ctx context.Context, program string) (string, error) {
	output, err := runProgram(ctx, program, []string{"--version"}, nil)
	if errors.Is(err, exec.ErrNotFound) {
		return "", fmt.Errorf("%[1]s is not on PATH; install it with `apt install %[1]s` or `brew install %[1]s`", program)
	}
	if err != nil {
		return "", err
	}
	return string(versionPattern.Find(output)), nil
}
