package content

import (
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"vidhivat/server/internal/api"
)

const (
	deitiesPath      = "deities.yaml"
	editionsPath     = "editions.yaml"
	translationsPath = "translations.yaml"
	stepsPath        = "steps.yaml"
	samagriPath      = "samagri.yaml"
)

var (
	rootPaths = []string{deitiesPath, editionsPath, translationsPath, stepsPath, samagriPath, "README.md"}

	itemPathPattern      = regexp.MustCompile(`^(pooja|havan|mantra|text|festival)s/([^/]+)\.yaml$`)
	chapterPathPattern   = regexp.MustCompile(`^texts/([^/]+)/chapter-(\d\d)\.yaml$`)
	recordingPathPattern = regexp.MustCompile(`^recordings/.+\.(wav|txt)$`)

	// skippedNamePattern matches hidden files, editors' backups and Windows' directory metadata.
	skippedNamePattern = regexp.MustCompile(`^(\..*|.*~|#.*#|.*\.(bak|orig)|Thumbs\.db|desktop\.ini)$`)
)

type itemFile struct {
	id   string
	path string
}

type chapterFile struct {
	number int
	path   string
}

// fileIndex lists the files of a content directory by role, each list in lexical order.
type fileIndex struct {
	itemsByKind      map[api.Kind][]itemFile
	itemPathByID     map[string]string
	chaptersByTextID map[string][]chapterFile
	recordingPaths   []string
}

// indexFiles reports every file that has no role, unless its name matches skippedNamePattern.
func indexFiles(fileSystem fs.FS, errors *ErrorList) (fileIndex, error) {
	index := fileIndex{
		itemsByKind:      map[api.Kind][]itemFile{},
		itemPathByID:     map[string]string{},
		chaptersByTextID: map[string][]chapterFile{},
	}
	err := fs.WalkDir(fileSystem, ".", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || filePath == "." {
			return err
		}
		isSkipped := skippedNamePattern.MatchString(entry.Name())
		switch {
		case isSkipped && entry.IsDir():
			return fs.SkipDir
		case isSkipped || entry.IsDir():
		case !entry.Type().IsRegular():
			errors.addf(filePath, 1, "file is not a regular file")
		default:
			index.addFile(filePath, errors)
		}
		return nil
	})
	index.checkChapters(errors)
	return index, err
}

func (index *fileIndex) addFile(filePath string, errors *ErrorList) {
	if match := itemPathPattern.FindStringSubmatch(filePath); match != nil {
		index.addItem(api.Kind(match[1]), itemFile{id: match[2], path: filePath}, errors)
		return
	}
	if match := chapterPathPattern.FindStringSubmatch(filePath); match != nil {
		textID := match[1]
		number, _ := strconv.Atoi(match[2]) // The pattern matches two digits.
		index.chaptersByTextID[textID] = append(index.chaptersByTextID[textID], chapterFile{number: number, path: filePath})
		return
	}
	switch {
	case recordingPathPattern.MatchString(filePath):
		index.recordingPaths = append(index.recordingPaths, filePath)
	case strings.HasPrefix(filePath, "recordings/"):
		errors.addf(filePath, 1, "file would be ignored: a recording is NAME.wav and NAME.txt, with lowercase extensions")
	case path.Ext(filePath) == ".yml":
		errors.addf(filePath, 1, "file would be ignored: its extension must be .yaml")
	case !slices.Contains(rootPaths, filePath):
		errors.addf(filePath, 1, "file would be ignored: docs/content.md lists the valid paths")
	}
}

func (index *fileIndex) addItem(kind api.Kind, file itemFile, errors *ErrorList) {
	if !idPattern.MatchString(file.id) {
		errors.addf(file.path, 1, "id %q must be lowercase words joined by hyphens", file.id)
	}
	if otherPath, isDuplicate := index.itemPathByID[file.id]; isDuplicate {
		errors.addf(file.path, 1, "id %q duplicates that of %s", file.id, otherPath)
	}
	index.itemPathByID[file.id] = file.path
	index.itemsByKind[kind] = append(index.itemsByKind[kind], file)
}

func (index *fileIndex) checkChapters(errors *ErrorList) {
	for textID, chapters := range index.chaptersByTextID {
		if textPath := "texts/" + textID + ".yaml"; index.itemPathByID[textID] != textPath {
			errors.addf(chapters[0].path, 1, "chapter files require %s", textPath)
		}
		expectedNumber := 1
		for _, chapter := range chapters {
			if chapter.number != expectedNumber {
				errors.addf(chapter.path, 1, "chapter files must be numbered from 01 without gaps: expected chapter-%02d.yaml", expectedNumber)
			}
			expectedNumber = chapter.number + 1
		}
	}
}
