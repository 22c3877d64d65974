package audio

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
)

const (
	clipExtension     = ".mp3"
	metadataExtension = ".json"
)

// cache stores each clip as KEY.mp3, with its metadata in KEY.json.
type cache struct {
	directory string
}

// findClip treats a clip with a missing or damaged file as absent, so that it is rendered again.
func (c cache) findClip(key string) (Clip, bool) {
	var clip Clip
	metadata, err := os.ReadFile(filepath.Join(c.directory, key+metadataExtension))
	if err != nil || json.Unmarshal(metadata, &clip) != nil {
		return Clip{}, false
	}
	info, err := os.Stat(filepath.Join(c.directory, key+clipExtension))
	return clip, err == nil && info.Size() == clip.File.Bytes
}

// saveClip writes the metadata last, so that a clip is found only when it is complete.
func (c cache) saveClip(key string, mp3 []byte, clip Clip) error {
	metadata, err := json.Marshal(clip)
	if err != nil {
		return err
	}
	if err := c.writeFileAtomically(key+clipExtension, mp3); err != nil {
		return err
	}
	return c.writeFileAtomically(key+metadataExtension, metadata)
}

func (c cache) writeFileAtomically(name string, data []byte) error {
	file, err := os.CreateTemp(c.directory, "*.tmp")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())

	_, writeErr := file.Write(data)
	if err := errors.Join(writeErr, file.Chmod(0o644), file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write %s: %w", name, err)
	}
	return os.Rename(file.Name(), filepath.Join(c.directory, name))
}
