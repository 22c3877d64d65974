// Package release turns a content catalog into the versioned JSON documents that the host serves.
package release

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"time"

	"vidhivat/server/internal/api"
)

// The paths of the documents that describe a whole release.
const (
	IndexPath       = "index"
	SearchIndexPath = "search-index"
)

// Release is one complete state of the catalog.
type Release struct {
	Version   int64
	Documents []Document
}

// Document is the body of the response to GET /catalog/{Path}.
type Document struct {
	Path string
	Revision
	JSON []byte
}

// Revision identifies one state of a document.
type Revision struct {
	// Version is that of the release in which the document last changed.
	Version int64
	// Checksum is the SHA-256 of the document's JSON, in hexadecimal.
	Checksum string
}

// Manifest holds the revisions of a release by document path. It is empty before the first release.
type Manifest map[string]Revision

// Version returns the version of the release, or 0 if the manifest is empty.
func (m Manifest) Version() int64 {
	return m[IndexPath].Version
}

// CalculateNextVersion uses the Unix time so that versions still rise after a database is rebuilt.
func CalculateNextVersion(previousVersion int64, now time.Time) int64 {
	return max(previousVersion+1, now.Unix())
}

// FormatEntityPath returns the document path of an entity.
func FormatEntityPath(kind api.Kind, id string) string {
	return string(kind) + "/" + id
}

func encodeDocument(path string, version int64, model any) (Document, error) {
	data, err := json.Marshal(model)
	if err != nil {
		return Document{}, fmt.Errorf("encode %s: %w", path, err)
	}
	checksum := sha256.Sum256(data)
	return Document{Path: path, Revision: Revision{Version: version, Checksum: hex.EncodeToString(checksum[:])}, JSON: data}, nil
}
