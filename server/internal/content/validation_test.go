package content_test

import (
	"errors"
	"testing"

	"vidhivat/server/internal/content"
	"vidhivat/server/internal/content/contenttest"
)

// invalidEdit is a replacement that causes exactly one error, in the edited file.
type invalidEdit struct {
	name             string
	oldText, newText string
	expectedLine     int
	expectedCause    string
}

func loadErrors(t *testing.T, fixture contenttest.Fixture) content.ErrorList {
	t.Helper()
	_, err := content.Load(fixture.Files)
	errorList, isErrorList := errors.AsType[content.ErrorList](err)
	if !isErrorList {
		t.Fatalf("expected an ErrorList, actual %v", err)
	}
	return errorList
}

func runInvalidEdits(t *testing.T, path string, edits []invalidEdit) {
	t.Helper()
	for _, edit := range edits {
		t.Run(edit.name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.ReplaceText(path, edit.oldText, edit.newText)

			expected := content.ErrorList{{Path: path, Line: edit.expectedLine, Cause: edit.expectedCause}}
			assertEqual(t, expected, loadErrors(t, fixture))
		})
	}
}

func TestInvalidField(t *testing.T) {
	runInvalidEdits(t, mantraPath, []invalidEdit{
		{"unknown field", "jaapEnabled", "japEnabled", 4, `document has the unknown field "japEnabled"`},
		{"duplicate key", "jaapEnabled: true", "deity: agni", 4, "deity is defined twice"},
		{"missing key", "deity: ganesha\n", "", 1, "deity is required"},
		{"missing language", "  en: \"I bow to Ganapati.\"\n", "", 7, "meaning.en is required"},
		{"blank value", `"I bow to Ganapati."`, `" "`, 9, "meaning.en is empty"},
		{"list for a scalar", "deity: ganesha", "deity: [ganesha]", 3, "deity must be a single value"},
		{"scalar for a list", `["ganpati mantra"]`, "ganpati", 2, "aliases must be a list"},
		{"scalar for a mapping", `{ hi: "गणेश मंत्र", en: "Ganesh Mantra" }`, "Ganesh", 1, "title must be a mapping with the keys hi, en"},
		{"invalid boolean", "jaapEnabled: true", "jaapEnabled: yes", 4, `jaapEnabled must be true or false, not "yes"`},
		{"control character", "I bow", `I\x01 bow`, 9, "meaning.en contains the invalid character U+0001"},
		{"private-use character", "I bow", "I\ue001 bow", 9, "meaning.en contains the invalid character U+E001"},
		{"pasted image", "I bow", "I\ufffc bow", 9, "meaning.en contains the invalid character U+FFFC"},
		{"missing opening quote", `"I bow`, "I bow", 9, "meaning.en has a closing quote but no opening one"},
		{"English for Hindi", "गणेश मंत्र", "Ganesh", 1, `title.hi has no Devanagari in "Ganesh", where Hindi is expected`},
		{"doubled vowel sign", "गणेश मंत्र", "गणेेश मंत्र", 1, `title.hi has no consonant before the sign U+0947 in "गणेेश"; type the word again`},
		{"quoted verse of two lines", "|\n  ॐ गं गणपतये नमः॥", "\"ॐ गं\n  गणपतये नमः॥\"", 5, `original requires "|" after its colon and its text on the lines below`},
		{"prose cut by a comment", `"I bow to Ganapati."`, "Bow #3 now", 9, `meaning.en is unquoted, so it ends before "#3 now"; put it in double quotes`},
		{"prose cut by a comma", `"Ganesh Mantra"`, "Ganesh, Lord", 1, `title has the unknown field "Lord"`},
		{"optional key without a value", "jaapEnabled: true", "jaapEnabled:", 4, "jaapEnabled is empty"},
		{"prose in curly quotes", `"I bow to Ganapati."`, "“I bow.”", 9, `meaning.en begins with a curly quote, which YAML keeps as text; put it in straight quotes (")`},
		{"vertical bar for a danda", "प्रणाम।", "प्रणाम|", 8, `meaning.hi contains "|"; a danda is "।" (U+0964)`},
		{"colon for a visarga", "प्रणाम।", "दु:ख।", 8, `meaning.hi contains a colon; a visarga is "ः" (U+0903)`},
		{"dangling deity", "deity: ganesha", "deity: indra", 3, `deity "indra" is not defined in deities.yaml`},
	})
}

func TestInvalidSanskritPassage(t *testing.T) {
	runInvalidEdits(t, ahutiPath, []invalidEdit{
		{"Latin letter", "न मम", "n मम", 5, "original contains the non-Devanagari letter U+006E 'n'"},
		{"Gujarati vowel sign", "न मम", "न\u0abe मम", 5, "original contains the non-Devanagari letter U+0ABE '\u0abe'"},
		{"unspeakable character", "न मम", "न मम!", 5, "original is invalid: U+0021 '!' cannot be spoken in Sanskrit"},
		{"colon for a visarga", "न मम", "नम:", 5, `original contains a colon; a visarga is "ः" (U+0903)`},
		{"folded block scalar", "original: |", "original: >", 3, `original requires "|" after its colon and its text on the lines below`},
		{"missing block indicator", "original: |", "original:", 3, `original requires "|" after its colon and its text on the lines below`},
		{"verse number", "मम॥", "मम॥१॥", 5, "original contains a digit; verse numbers are derived"},
		{"vertical bar for a danda", "मम॥", "मम||", 5, `original contains "|"; a danda is "।" (U+0964)`},
		{"blank line", "  इदमग्नये", "\n  इदमग्नये", 5, "original has a blank line"},
		{"typed transliteration", "deity: agni", "deity: agni\ntransliteration: om", 3, `transliteration is not allowed for Sanskrit, since it is derived; Hindi requires "language: hi"`},
		{"unknown language", "deity: agni", "deity: agni\nlanguage: ta", 3, `language has the unknown value "ta"`},
	})
}

func TestInvalidWordList(t *testing.T) {
	runInvalidEdits(t, mantraPath, []invalidEdit{
		{"two columns", " | to Ganapati", "", 13, `wordBreakdown line must have the form "word | Hindi | English", not "गणपतये | गणपति को"`},
		{"empty column", "| प्रणाम |", "| |", 14, `wordBreakdown line must have the form "word | Hindi | English", not "नमः | | salutation"`},
		{"colon for a visarga", "नमः |", "नम: |", 14, `wordBreakdown contains a colon; a visarga is "ः" (U+0903)`},
		{"swapped columns", "प्रणव | Om", "Om | प्रणव", 11, `wordBreakdown has no Devanagari in "Om", where Hindi is expected`},
		{"numbered word", "गं |", "2. गं |", 12, "wordBreakdown contains a digit; verse numbers are derived"},
		{"Latin word after a blank line", "  ॐ | प्रणव", "\n  om | प्रणव", 12, "wordBreakdown contains the non-Devanagari letter U+006F 'o'"},
	})
}

func TestInvalidProvenance(t *testing.T) {
	runInvalidEdits(t, mantraPath, []invalidEdit{
		{"missing match", "  match: all\n", "", 15, "provenance.match is required"},
		{"match without editions", "[first-edition]", "[]", 17, `provenance.match is "all", which requires at least one edition`},
		{"dangling edition", "first-edition", "third-edition", 16, `provenance.editions[] "third-edition" is not defined in editions.yaml`},
	})
}

func TestInvalidPooja(t *testing.T) {
	runInvalidEdits(t, poojaPath, []invalidEdit{
		{"unknown enum value", "morning", "dawn", 5, `timeOfDay has the unknown value "dawn"`},
		{"integer out of range", "durationMin: 20", "durationMin: 0", 4, `durationMin must be an integer from 1 to 1440, not "0"`},
		{"weekly without weekday", "category: festival", "category: weekly", 1, "weekday is required"},
		{"weekday without weekly", "deity:", "weekday: 3\ndeity:", 3, "weekday is not allowed unless category is weekly"},
		{"havan category", "category: festival", "category: havan", 2, `category "havan" is not allowed; a havan belongs in havans/`},
		{"dangling festival", "ganesh-chaturthi", "holi", 6, `festivalId "holi" is not defined in festivals/`},
		{"festival of another pooja", "ganesh-chaturthi", "mesha-sankranti", 6, `festivalId "mesha-sankranti" already has the pooja "simple-havan"`},
		{"purpose without its verb", "करिष्ये", "करोमि", 9, "sankalpPurpose.original must end in करिष्ये"},
		{"dangling samagri", "ref: flowers", "ref: rice", 12, `ref "rice" is not defined in samagri.yaml`},
		{"duplicate samagri", "id: durva", "id: flowers", 14, `id "flowers" duplicates the id on line 12`},
		{"dangling step", "ref: bow", "ref: kneel", 20, `ref "kneel" is not defined in steps.yaml`},
		{"duplicate step", "  - ref: bow\n", "  - ref: bow\n  - ref: bow\n", 21, `ref "bow" duplicates the id on line 20`},
		{"malformed id", "id: aarti", "id: Aarti", 28, `id "Aarti" must be lowercase words joined by hyphens`},
		{"dangling mantra", "ganesh-mantra", "gayatri", 26, `mantraId "gayatri" is not defined in mantras/`},
		{"dangling text", "ganesh-aarti", "ganesh-mantra", 32, `textId "ganesh-mantra" is not defined in texts/`},
		{"repeatCount without a mantra", "textId: ganesh-aarti", "repeatCount: 2", 32, "repeatCount is not allowed without mantraId"},
		{"ahutiTarget on another type", "repeatCount", "ahutiTarget", 27, "ahutiTarget is not allowed unless type is ahuti"},
		{"typed match", "provenance:", "provenance:\n  match: all", 34, "provenance.match is not allowed on a rite, since it is derived from the mantras"},
	})
}

func TestInvalidHavan(t *testing.T) {
	runInvalidEdits(t, havanPath, []invalidEdit{
		{"category", "deity:", "category: daily\ndeity:", 2, "category is not allowed on a havan"},
		{"sankalp step without a purpose", "pauseSec: 10", "type: sankalp", 1, "sankalpPurpose is required"},
		{"ahuti without a target", "    ahutiTarget: 4\n", "", 11, "ahutiTarget is required"},
		{"ahuti without a mantra", "    mantraId: agni-ahuti\n", "", 11, "mantraId is required"},
		{"mantra without svaha", "agni-ahuti", "ganesh-mantra", 16, `mantraId "ganesh-mantra" has no line that ends in स्वाहा`},
		{"target that is not a multiple", "ahutiTarget: 4", "ahutiTarget: 3", 17, `ahutiTarget 3 is not a multiple of the 2 स्वाहा lines of "agni-ahuti"`},
		{"adjustable with two svaha lines", "ahutiTarget: 4", "ahutiTarget: 4\n    isAhutiTargetAdjustable: true", 18, `isAhutiTargetAdjustable requires one स्वाहा line, but "agni-ahuti" has 2`},
	})
}

func TestInvalidHindiVerse(t *testing.T) {
	runInvalidEdits(t, aartiPath, []invalidEdit{
		{"Latin letter", "माता", "Mata", 15, "original contains the non-Devanagari letter U+004D 'M'"},
		{"colon for a visarga", "माता", "दु:ख", 15, `original contains a colon; a visarga is "ः" (U+0903)`},
		{"vowel sign before its consonant", "माता", "िपता", 15, `original has no consonant before the sign U+093F in "िपता"; type the word again`},
		{"emoji", "माता", "माता 🙏", 15, "original contains an emoji or other symbol"},
		{"verse number in the transliteration", "Parvati", "Parvati (1)", 18, "transliteration contains a digit; verse numbers are derived"},
		{"missing transliteration", "transliteration: |\n          Jai Ganesh, jai Ganesh deva\n          Mata jaki Parvati", "", 12, "transliteration is required"},
		{"line count mismatch", "          Mata jaki Parvati\n", "", 16, "transliteration has a line count of 1, but that of original is 2"},
		{"Devanagari transliteration", "Mata", "माता", 18, "transliteration contains Devanagari"},
		{"missing simple translation", "simple:", "literal:", 19, "translations.simple is required"},
		{"missing kids translation", "kids:", "literal:", 19, "translations.kids is required"},
		{"dangling translation", "        words:", "          poetic: {}\n        words:", 22, `translations has the unknown field "poetic"`},
		{"speakerLineIndex without a speaker", "label: refrain", "speakerLineIndex: 1", 12, "speakerLineIndex is not allowed without speaker"},
	})
}

func TestInvalidKatha(t *testing.T) {
	runInvalidEdits(t, kathaPath, []invalidEdit{
		{"Latin letter", "भाई", "bhai", 9, "original contains the non-Devanagari letter U+0062 'b'"},
		{"vertical bar for a danda", "थे।", "थे|", 9, `original contains "|"; a danda is "।" (U+0964)`},
		{"Sanskrit", "deity:", "language: sa\ndeity:", 3, `language must be "hi" in a katha`},
		{"Hindi translation", "simple: {", `simple: { hi: "दो",`, 11, "translations.simple.hi is not allowed in a katha, whose original is Hindi"},
		{"word list", "        translations:", "        words: x\n        translations:", 10, "words is not allowed in a katha"},
		{"missing note", `note: { hi: "परीक्षण सामग्री।", en: "Test data." }`, "match: none", 5, "provenance.note is required"},
	})
}

func TestInvalidChapter(t *testing.T) {
	runInvalidEdits(t, chapterPath, []invalidEdit{
		{"missing summary", "summary:", "# summary:", 1, "summary is required"},
		{"speakerLineIndex past the last line", "speakerLineIndex: 0", "speakerLineIndex: 2", 6, `speakerLineIndex must be an integer from 0 to 1, not "2"`},
	})
}

func TestInvalidTithiFestival(t *testing.T) {
	runInvalidEdits(t, festivalPath, []invalidEdit{
		{"impossible date", "2027-09-04", "2027-02-30", 5, `publishedDates[] must be a date of the form YYYY-MM-DD, not "2027-02-30"`},
		{"descending dates", "2028-08-23", "2026-09-14", 5, "publishedDates[] must ascend, but 2026-09-14 follows 2027-09-04"},
		{"missing tieBreak", "  tieBreak: larger\n", "", 6, "dateRule.tieBreak is required"},
		{"tithi out of range", "tithi: 4", "tithi: 31", 9, `dateRule.tithi must be an integer from 1 to 30, not "31"`},
		{"exception without its parameter", ", muhurtaCount: 3", "", 12, "dateRule.exception.muhurtaCount is required"},
	})
}

func TestInvalidSolarFestival(t *testing.T) {
	runInvalidEdits(t, solarPath, []invalidEdit{
		{"missing longitude", ", solarLongitude: 0", "", 5, "dateRule.solarLongitude is required"},
		{"key of a tithi rule", "type: solar", "type: solar, tithi: 1", 5, `dateRule.tithi is not allowed with the type "solar"`},
		{"dangling pooja", "simple-havan", "gita", 6, `poojaId "gita" is not defined in poojas/ or havans/`},
	})
}

func TestErrorInSharedStepIsReportedOnce(t *testing.T) {
	runInvalidEdits(t, "steps.yaml", []invalidEdit{
		{"unknown enum value", "namaste", "wave", 3, `illustrationId has the unknown value "wave"`},
	})
}

func TestAllErrorsAreReportedInOrder(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText(poojaPath, "ref: bow", "ref: kneel")
	fixture.ReplaceText(poojaPath, "morning", "dawn")
	fixture.ReplaceText(solarPath, "deity: agni", "deity: surya")

	expected := `festivals/mesha-sankranti.yaml:2: deity "surya" is not defined in deities.yaml
poojas/ganesh-pooja.yaml:5: timeOfDay has the unknown value "dawn"
poojas/ganesh-pooja.yaml:20: ref "kneel" is not defined in steps.yaml`
	assertEqual(t, expected, loadErrors(t, fixture).Error())
}
