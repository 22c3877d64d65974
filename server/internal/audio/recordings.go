package audio

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"

	"vidhivat/server/internal/api"
)

// Recordings is the editor's WAV files. The zero value has none.
type Recordings struct {
	FileSystem fs.FS
	PathByText map[string]string
}

func (r Recordings) supports(utterance Utterance) bool {
	return r.PathByText[utterance.Text] != ""
}

func (r Recordings) createJob(utterance Utterance) (job, error) {
	path := r.PathByText[utterance.Text]
	file, err := fs.ReadFile(r.FileSystem, path)
	if err != nil {
		return nil, err
	}
	return recordingJob{fileSystem: r.FileSystem, path: path, Checksum: sha256.Sum256(file)}, nil
}

type recordingJob struct {
	fileSystem fs.FS
	path       string

	Checksum [sha256.Size]byte
}

func (j recordingJob) run(context.Context) (jobResult, error) {
	file, err := fs.ReadFile(j.fileSystem, j.path)
	if err != nil {
		return jobResult{}, err
	}
	samples, err := decodeWAV(file)
	if err != nil {
		return jobResult{}, fmt.Errorf("%s: %w", j.path, err)
	}
	if samples.isTruncated {
		return jobResult{}, fmt.Errorf("%s: WAV audio is shorter than its header declares; copy or export it again", j.path)
	}
	return jobResult{source: api.AudioSourceRecording, samples: samples}, nil
}
