package main

import (
	"fmt"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"
)

// progressBar prints nothing unless start is called.
type progressBar struct {
	output    io.Writer
	isStarted bool
}

func (p *progressBar) start(clipCount int) (onClipRendered func()) {
	p.isStarted = true
	bar := progressbar.NewOptions(clipCount,
		progressbar.OptionSetWriter(p.output),
		progressbar.OptionSetDescription("Rendering audio"),
		progressbar.OptionSetWidth(25),
		progressbar.OptionShowCount(),
		progressbar.OptionThrottle(500*time.Millisecond),
	)
	return func() { _ = bar.Add(1) } // A failure to draw the bar must not fail the publish.
}

// stop ends the bar's line, so that the next message begins a new one.
func (p *progressBar) stop() {
	if p.isStarted {
		fmt.Fprintln(p.output)
	}
}
