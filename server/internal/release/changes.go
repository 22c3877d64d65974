package release

import (
	"maps"
	"slices"
)

// Changes holds the sorted paths of the entities that differ between two releases.
type Changes struct {
	AddedPaths   []string
	ChangedPaths []string
	RemovedPaths []string
}

// ListChanges compares the entities of r with those of previous.
func (r *Release) ListChanges(previous Manifest) Changes {
	var changes Changes
	removed := maps.Clone(previous)
	for _, document := range r.Documents {
		delete(removed, document.Path)
		if document.Path == IndexPath || document.Path == SearchIndexPath {
			continue
		}
		if revision, found := previous[document.Path]; !found {
			changes.AddedPaths = append(changes.AddedPaths, document.Path)
		} else if revision != document.Revision {
			changes.ChangedPaths = append(changes.ChangedPaths, document.Path)
		}
	}
	slices.Sort(changes.AddedPaths)
	slices.Sort(changes.ChangedPaths)
	changes.RemovedPaths = slices.Sorted(maps.Keys(removed))
	return changes
}
