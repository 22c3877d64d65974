package release

import (
	"slices"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content"
)

// sizeCalculator calculates the size of a whole download.
type sizeCalculator struct {
	jsonBytesByPath map[string]int64
	textByID        map[string]*api.Text
}

func newSizeCalculator(catalog *content.Catalog, entities []Document) sizeCalculator {
	calculator := sizeCalculator{jsonBytesByPath: map[string]int64{}, textByID: map[string]*api.Text{}}
	for _, entity := range entities {
		calculator.jsonBytesByPath[entity.Path] = int64(len(entity.JSON))
	}
	for _, text := range catalog.Texts {
		calculator.textByID[text.ID] = text
	}
	return calculator
}

func (c sizeCalculator) getJSONBytes(kind api.Kind, id string) int64 {
	return c.jsonBytesByPath[FormatEntityPath(kind, id)]
}

// calculatePoojaBytes includes the texts that the steps name, each once.
func (c sizeCalculator) calculatePoojaBytes(pooja *api.Pooja) int64 {
	jsonBytes := c.getJSONBytes(getPoojaKind(pooja), pooja.ID)
	audioFiles := slices.Clone(pooja.AudioFiles)
	isCounted := map[string]bool{}
	for _, step := range pooja.Steps {
		if step.TextID == nil || isCounted[*step.TextID] {
			continue
		}
		text := c.textByID[*step.TextID]
		isCounted[text.ID] = true
		jsonBytes += c.getJSONBytes(api.KindText, text.ID)
		audioFiles = append(audioFiles, text.AudioFiles...)
	}
	return jsonBytes + sumAudioBytes(audioFiles)
}

// sumAudioBytes counts each path once.
func sumAudioBytes(files []api.AudioFile) int64 {
	var byteCount int64
	isCounted := map[string]bool{}
	for _, file := range files {
		if !isCounted[file.Path] {
			isCounted[file.Path] = true
			byteCount += file.Bytes
		}
	}
	return byteCount
}
