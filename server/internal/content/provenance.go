package content

import (
	"slices"

	"go.yaml.in/yaml/v4"

	"vidhivat/server/internal/api"
)

var provenanceKeys = []string{"editions", "match", "note", "isAiWritten", "reviewer"}

// readCollatedProvenance reads the provenance of a traditional original, which requires `match`.
func (l *loader) readCollatedProvenance(v value) api.Provenance {
	return l.readProvenance(v.readMapping(provenanceKeys...), "match")
}

// readAuthoredProvenance reads the provenance of a katha or a festival, which requires `note`.
func (l *loader) readAuthoredProvenance(v value) api.Provenance {
	return l.readProvenance(v.readMapping(provenanceKeys...), "note")
}

// readRiteProvenance derives `editions` and `match` from the mantras that steps name.
func (l *loader) readRiteProvenance(v value, steps []api.Step) api.Provenance {
	fields := v.readMapping(provenanceKeys...)
	for _, key := range []string{"editions", "match"} {
		fields.get(key).requireAbsent("on a rite, since it is derived from the mantras")
		delete(fields.fields, key)
	}
	provenance := l.readProvenance(fields, "note")
	for _, step := range steps {
		if step.MantraID == nil {
			continue
		}
		if mantra, found := l.mantras.byID[*step.MantraID]; found {
			mergeCollation(&provenance, mantra.Provenance)
		}
	}
	return provenance
}

func mergeCollation(rite *api.Provenance, mantra api.Provenance) {
	for _, edition := range mantra.Editions {
		if !slices.Contains(rite.Editions, edition) {
			rite.Editions = append(rite.Editions, edition)
		}
	}
	if rite.Match == nil {
		rite.Match = mantra.Match
	} else if mantra.Match != nil && *mantra.Match != *rite.Match {
		rite.Match = new(api.EditionMatchSome)
	}
}

func (l *loader) readProvenance(fields mapping, requiredKey string) api.Provenance {
	fields.get(requiredKey).requirePresent()
	provenance := api.Provenance{
		Editions:    []api.NamedReference{},
		Match:       readOptional(fields.get("match"), readEnum[api.EditionMatch]),
		Note:        readOptional(fields.get("note"), value.readLocalizedText),
		IsAiWritten: readOrDefault(fields.get("isAiWritten"), value.readBoolean, true),
		Reviewer:    readReviewer(fields.get("reviewer")),
	}
	editions := fields.get("editions").readOptionalList()
	ids := idSet{}
	for _, element := range editions {
		if edition, found := l.editions.resolve(element); found {
			ids.readUniqueID(element)
			provenance.Editions = append(provenance.Editions, edition)
		}
	}
	if match := provenance.Match; match != nil && match.Valid() && *match != api.EditionMatchNone && len(editions) == 0 {
		fields.get("match").reportf("is %q, which requires at least one edition", *match)
	}
	return provenance
}

// readReviewer treats an empty string as absent.
func readReviewer(v value) *string {
	if v.isPresent() && v.node.Kind == yaml.ScalarNode && v.node.Value == "" {
		return nil
	}
	return readOptional(v, value.readProse)
}
