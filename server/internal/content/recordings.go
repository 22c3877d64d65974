package content

import (
	"io/fs"
	"path"
	"strings"
)

// loadRecordings pairs each NAME.wav with its transcript, NAME.txt. A recording is matched by its
// transcript, so a transcript that the catalog does not speak means that the text has changed.
func (l *loader) loadRecordings(catalog *Catalog) map[string]string {
	// A text may be absent from catalog only because its file has an error.
	isCatalogComplete := len(l.errors) == 0
	isSpoken := map[string]bool{}
	for _, utterance := range catalog.ListUtterances() {
		isSpoken[utterance.Text] = true
	}

	pathByText := map[string]string{}
	for _, filePath := range l.files.recordingPaths {
		stem := strings.TrimSuffix(filePath, path.Ext(filePath))
		wavPath, transcriptPath := stem+".wav", stem+".txt"
		if filePath == wavPath {
			l.requireCompanionFile(wavPath, transcriptPath)
			continue
		}
		l.requireCompanionFile(transcriptPath, wavPath)

		transcript, err := readTextFile(l.fileSystem, transcriptPath)
		text := normalizeText(transcript)
		switch {
		case err != nil:
			l.errors.addf(transcriptPath, 1, "%v", err)
		case isCatalogComplete && !isSpoken[text]:
			l.errors.addf(transcriptPath, 1, "transcript matches no text of the catalog; copy the text from its YAML file or, if that has changed, replace or delete the recording")
		case pathByText[text] != "":
			l.errors.addf(transcriptPath, 1, "transcript duplicates that of %s", pathByText[text])
		default:
			pathByText[text] = wavPath
		}
	}
	return pathByText
}

func (l *loader) requireCompanionFile(filePath, companionPath string) {
	if _, err := fs.Stat(l.fileSystem, companionPath); err != nil {
		l.errors.addf(filePath, 1, "file requires %s", companionPath)
	}
}
