package content

import (
	"strings"

	"vidhivat/server/internal/api"
)

const (
	ahutiWord          = "स्वाहा"
	maxRepetitionCount = 1008
	maxPauseSec        = 3600
)

var (
	sharedStepKeys = []string{
		"id", "type", "title", "illustrationId", "instruction", "mantraId", "repeatCount", "textId", "pauseSec",
		"ahutiTarget", "isAhutiTargetAdjustable", "isSafetyCritical",
	}
	stepKeys = append([]string{"ref"}, sharedStepKeys...)
)

func (l *loader) readSharedStep(v value, ids idSet) (string, mapping) {
	fields := v.readMapping(sharedStepKeys...)
	return l.readStep(fields, ids).ID, fields
}

func (l *loader) readSteps(v value) []api.Step {
	var steps []api.Step
	ids := idSet{}
	for index, element := range v.readNonEmptyList() {
		step := l.readStep(element.readMapping(stepKeys...).resolveRef(l.sharedSteps), ids)
		step.Order = index + 1
		steps = append(steps, step)
	}
	return steps
}

func (l *loader) readStep(fields mapping, ids idSet) api.Step {
	step := api.Step{
		ID:               ids.readUniqueID(fields.get("id")),
		Type:             readOrDefault(fields.get("type"), readEnum[api.StepType], api.StepTypeStandard),
		Title:            fields.get("title").readLocalizedText(),
		IllustrationID:   readEnum[api.IllustrationID](fields.get("illustrationId")),
		Instruction:      fields.get("instruction").readLocalizedText(),
		MantraID:         readOptional(fields.get("mantraId"), l.mantras.readReference),
		RepeatCount:      fields.get("repeatCount").readOptionalInteger(1, maxRepetitionCount),
		TextID:           readOptional(fields.get("textId"), l.texts.readReference),
		PauseSec:         fields.get("pauseSec").readOptionalInteger(0, maxPauseSec),
		IsSafetyCritical: readOptional(fields.get("isSafetyCritical"), value.readBoolean),
	}
	if step.MantraID == nil {
		fields.get("repeatCount").requireAbsent("without mantraId")
	}
	if step.Type == api.StepTypeAhuti {
		step.AhutiTarget = new(fields.get("ahutiTarget").readInteger(1, maxRepetitionCount))
		step.IsAhutiTargetAdjustable = readOptional(fields.get("isAhutiTargetAdjustable"), value.readBoolean)
		l.checkAhutiMantra(fields, step)
	} else if step.Type.Valid() {
		fields.get("ahutiTarget").requireAbsent("unless type is ahuti")
		fields.get("isAhutiTargetAdjustable").requireAbsent("unless type is ahuti")
	}
	return step
}

func (l *loader) checkAhutiMantra(fields mapping, step api.Step) {
	mantra, found := l.mantras.resolve(fields.get("mantraId"))
	if !found || mantra.Original == "" {
		return
	}
	lineCount := countAhutiLines(mantra.Original)
	if lineCount == 0 {
		fields.get("mantraId").reportf("%q has no line that ends in %s", mantra.ID, ahutiWord)
		return
	}
	if *step.AhutiTarget%lineCount != 0 {
		fields.get("ahutiTarget").reportf("%d is not a multiple of the %d %s lines of %q", *step.AhutiTarget, lineCount, ahutiWord, mantra.ID)
	}
	if step.IsAhutiTargetAdjustable != nil && *step.IsAhutiTargetAdjustable && lineCount != 1 {
		fields.get("isAhutiTargetAdjustable").reportf("requires one %s line, but %q has %d", ahutiWord, mantra.ID, lineCount)
	}
}

func countAhutiLines(original string) int {
	lineCount := 0
	for line := range strings.Lines(original) {
		if endsWithWord(line, ahutiWord) {
			lineCount++
		}
	}
	return lineCount
}
