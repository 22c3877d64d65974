// Package audio renders text to MP3 clips and caches them in a directory.
package audio

import "vidhivat/server/internal/api"

// Language is the ISO 639-1 code of a spoken language.
type Language string

// The languages of the catalog.
const (
	Sanskrit Language = "sa"
	Hindi    Language = "hi"
	English  Language = "en"
)

// Utterance is the text of one clip.
type Utterance struct {
	Language Language
	Text     string
	// IsVerse selects recitation, in which each line is rendered separately. Sanskrit is always verse.
	IsVerse bool
}

// Clip describes a rendered MP3.
type Clip struct {
	File api.AudioFile `json:"file"`
	// LineOffsetsMs is nil for prose and for a recording.
	LineOffsetsMs *api.LineOffsetsMs `json:"lineOffsetsMs,omitempty"`
}
