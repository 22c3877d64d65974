package httpserver

import (
	"bytes"
	"compress/gzip"
	"fmt"

	"vidhivat/server/internal/release"
)

// snapshot is an immutable release, ready to send. The zero value has no release.
type snapshot struct {
	version        int64
	responseByPath map[string]documentResponse
}

type documentResponse struct {
	// etag is weak, since both encodings share it.
	etag     string
	body     []byte
	gzipBody []byte
}

// newSnapshot compresses only the documents that differ from those in previous.
func newSnapshot(source *release.Release, previous *snapshot) (*snapshot, error) {
	next := &snapshot{version: source.Version, responseByPath: map[string]documentResponse{}}
	compressor := gzip.NewWriter(nil)
	for _, document := range source.Documents {
		response := previous.responseByPath[document.Path]
		if etag := `W/"` + document.Checksum + `"`; response.etag != etag {
			gzipBody, err := compressBody(compressor, document.JSON)
			if err != nil {
				return nil, fmt.Errorf("compress %s: %w", document.Path, err)
			}
			response = documentResponse{etag: etag, body: document.JSON, gzipBody: gzipBody}
		}
		next.responseByPath[document.Path] = response
	}
	return next, nil
}

func (s *snapshot) hasRelease() bool {
	return s.responseByPath != nil
}

func compressBody(compressor *gzip.Writer, body []byte) ([]byte, error) {
	var buffer bytes.Buffer
	compressor.Reset(&buffer)
	if _, err := compressor.Write(body); err != nil {
		return nil, err
	}
	if err := compressor.Close(); err != nil {
		return nil, err
	}
	return bytes.Clone(buffer.Bytes()), nil // The clone drops the buffer's spare capacity.
}
