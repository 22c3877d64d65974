package audio

import (
	"context"
	"crypto/md5"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"os"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"vidhivat/server/internal/api"
)

const (
	lameProgram = "lame"
	keyBytes    = 16
)

// lameArguments select mono at 32 kbit/s. "-q 7" takes half the default's time.
var lameArguments = []string{"--quiet", "-m", "m", "-b", "32", "-q", "7", "--noreplaygain", "-t", "-", "-"}

// ProgressFunc is called once if any clips must be rendered. The function that it returns is
// called, from any goroutine, after each of them.
type ProgressFunc func(clipCount int) (onClipRendered func())

// Renderer turns utterances into clips in a directory.
type Renderer struct {
	cache        cache
	lameVersion  string
	synthesizers []source // In order of preference. The last supports every utterance.
}

// task is the work for one clip, which several utterances can share.
type task struct {
	key        string
	job        job
	utterances []Utterance
	clip       Clip
	isCached   bool
}

// NewRenderer creates directory and checks that every program runs. speechCommand may be empty.
func NewRenderer(ctx context.Context, directory, speechCommand string) (*Renderer, error) {
	espeakVersion, err := getProgramVersion(ctx, espeakProgram)
	if err != nil {
		return nil, err
	}
	lameVersion, err := getProgramVersion(ctx, lameProgram)
	if err != nil {
		return nil, err
	}
	var synthesizers []source
	if speechCommand != "" {
		external, err := newExternalSource(ctx, speechCommand)
		if err != nil {
			return nil, fmt.Errorf("%w; fix or unset SPEECH_COMMAND", err)
		}
		synthesizers = append(synthesizers, external)
	}
	synthesizers = append(synthesizers, espeakSource{version: espeakVersion})
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return nil, fmt.Errorf("create AUDIO_DIRECTORY: %w", err)
	}
	return &Renderer{cache: cache{directory: directory}, lameVersion: lameVersion, synthesizers: synthesizers}, nil
}

// RenderClips returns the clip of each utterance, rendering in parallel those that are not cached.
func (r *Renderer) RenderClips(ctx context.Context, utterances []Utterance, recordings Recordings, startProgress ProgressFunc) (map[Utterance]Clip, error) {
	tasks, err := r.planTasks(utterances, append([]source{recordings}, r.synthesizers...))
	if err != nil {
		return nil, err
	}
	pendingTasks := slices.DeleteFunc(slices.Clone(tasks), func(t *task) bool { return t.isCached })
	if len(pendingTasks) > 0 {
		if err := r.runTasks(ctx, pendingTasks, startProgress(len(pendingTasks))); err != nil {
			return nil, err
		}
	}
	clips := map[Utterance]Clip{}
	for _, task := range tasks {
		for _, utterance := range task.utterances {
			clips[utterance] = task.clip
		}
	}
	return clips, nil
}

func (r *Renderer) planTasks(utterances []Utterance, sources []source) ([]*task, error) {
	var tasks []*task
	taskByKey := map[string]*task{}
	for _, utterance := range utterances {
		sourceIndex := slices.IndexFunc(sources, func(s source) bool { return s.supports(utterance) })
		job, err := sources[sourceIndex].createJob(utterance)
		if err != nil {
			return nil, wrapRenderError(utterance, err)
		}
		key, err := r.calculateKey(job)
		if err != nil {
			return nil, wrapRenderError(utterance, err)
		}
		if taskByKey[key] == nil {
			clip, isCached := r.cache.findClip(key)
			taskByKey[key] = &task{key: key, job: job, clip: clip, isCached: isCached}
			tasks = append(tasks, taskByKey[key])
		}
		taskByKey[key].utterances = append(taskByKey[key].utterances, utterance)
	}
	return tasks, nil
}

// calculateKey hashes everything that determines the bytes of a clip.
func (r *Renderer) calculateKey(job job) (string, error) {
	inputs, err := json.Marshal([]any{job, lineGapMs, r.lameVersion, lameArguments})
	if err != nil {
		return "", err
	}
	checksum := sha256.Sum256(inputs)
	return hex.EncodeToString(checksum[:keyBytes]), nil
}

func (r *Renderer) runTasks(ctx context.Context, tasks []*task, onClipRendered func()) error {
	group, ctx := errgroup.WithContext(ctx)
	// One more than the processor count, since each task also waits for the disk.
	group.SetLimit(runtime.GOMAXPROCS(0) + 1)
	for _, task := range tasks {
		group.Go(func() (err error) {
			if task.clip, err = r.renderClip(ctx, task.key, task.job); err != nil {
				return wrapRenderError(task.utterances[0], err)
			}
			onClipRendered()
			return nil
		})
	}
	return group.Wait()
}

func (r *Renderer) renderClip(ctx context.Context, key string, job job) (Clip, error) {
	result, err := job.run(ctx)
	if err != nil {
		return Clip{}, err
	}
	mp3, err := runProgram(ctx, lameProgram, lameArguments, result.samples.encodeWAV())
	if err != nil {
		return Clip{}, err
	}
	checksum := md5.Sum(mp3)
	clip := Clip{
		File: api.AudioFile{
			Path:        "/audio/" + key + clipExtension,
			Bytes:       int64(len(mp3)),
			Md5:         hex.EncodeToString(checksum[:]),
			DurationMs:  result.samples.getDurationMs(),
			AudioSource: result.source,
		},
		LineOffsetsMs: result.lineOffsetsMs,
	}
	return clip, r.cache.saveClip(key, mp3, clip)
}

func wrapRenderError(utterance Utterance, err error) error {
	return fmt.Errorf("render %s text %.60q: %w", utterance.Language, utterance.Text, err)
}
