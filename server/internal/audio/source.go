package audio

import (
	"context"
	"fmt"
	"strings"

	"vidhivat/server/internal/api"
)

// lineGapMs is the silence after each line of a synthesized verse.
const lineGapMs = 400

// source is a supplier of audio.
type source interface {
	supports(Utterance) bool
	createJob(Utterance) (job, error)
}

// job produces the samples of one clip. The clip's name is a hash of the job's JSON encoding, so
// its exported fields must determine the samples.
type job interface {
	run(context.Context) (jobResult, error)
}

type jobResult struct {
	source        api.AudioSource
	samples       pcm
	lineOffsetsMs *api.LineOffsetsMs
}

// synthesisJob runs a text-to-speech program once for each input.
type synthesisJob struct {
	program string

	Source        api.AudioSource
	EngineVersion string
	Arguments     []string
	Inputs        []string
	IsVerse       bool
}

func (j synthesisJob) run(ctx context.Context) (jobResult, error) {
	segments := make([]pcm, len(j.Inputs))
	for index, input := range j.Inputs {
		output, err := runProgram(ctx, j.program, j.Arguments, []byte(input+"\n"))
		if err != nil {
			return jobResult{}, err
		}
		if segments[index], err = decodeWAV(output); err != nil {
			return jobResult{}, fmt.Errorf("output of %s: %w", j.program, err)
		}
	}
	if !j.IsVerse {
		return jobResult{source: j.Source, samples: segments[0]}, nil
	}
	samples, lineOffsetsMs, err := joinSegments(segments, lineGapMs)
	if err != nil {
		return jobResult{}, fmt.Errorf("output of %s: %w", j.program, err)
	}
	return jobResult{source: j.Source, samples: samples, lineOffsetsMs: &lineOffsetsMs}, nil
}

// splitSegments returns the lines of a verse, or the whole text of prose.
func splitSegments(utterance Utterance) []string {
	if utterance.IsVerse {
		return strings.Split(utterance.Text, "\n")
	}
	return []string{utterance.Text}
}
