package devanagari

type tokenKind int

const (
	consonant tokenKind = iota + 1
	vowel
	nasal // Anusvara, candrabindu and their Vedic forms.
	visarga
	om
	avagraha
	wordBreak
	phraseBreak
)

// token is one sound or separator of a line.
type token struct {
	kind tokenKind
	iast string
	// phonemes holds espeak-ng mnemonics separated by spaces. Every vowel has a stress mark, which
	// disables vowel reduction. A doubled length mark makes a long vowel twice as long as a short one.
	phonemes string
	// precedingNasal is the phoneme of an anusvara before this consonant, where it is not "m".
	precedingNasal string
	// visargaEcho is the phoneme appended to a phrase-final visarga after this vowel.
	visargaEcho string
	pauseMs     int
}

const virama = '्'

var consonants = map[rune]token{
	'क': newConsonant("k", "k", "N"),
	'ख': newConsonant("kh", "k#", "N"),
	'ग': newConsonant("g", "g", "N"),
	'घ': newConsonant("gh", "g#", "N"),
	'ङ': newConsonant("ṅ", "N", "N"),
	'च': newConsonant("c", "c", "n^"),
	'छ': newConsonant("ch", "c#", "n^"),
	'ज': newConsonant("j", "J", "n^"),
	'झ': newConsonant("jh", "J#", "n^"),
	'ञ': newConsonant("ñ", "n^", "n^"),
	'ट': newConsonant("ṭ", "t.", "n."),
	'ठ': newConsonant("ṭh", "t.#", "n."),
	'ड': newConsonant("ḍ", "d.", "n."),
	'ढ': newConsonant("ḍh", "d.#", "n."),
	'ण': newConsonant("ṇ", "n.", "n."),
	'त': newConsonant("t", "t", "n"),
	'थ': newConsonant("th", "t#", "n"),
	'द': newConsonant("d", "d", "n"),
	'ध': newConsonant("dh", "d#", "n"),
	'न': newConsonant("n", "n", "n"),
	'प': newConsonant("p", "p", ""),
	'फ': newConsonant("ph", "p#", ""),
	'ब': newConsonant("b", "b", ""),
	'भ': newConsonant("bh", "b#", ""),
	'म': newConsonant("m", "m", ""),
	'य': newConsonant("y", "j", ""),
	'र': newConsonant("r", "r", ""),
	'ल': newConsonant("l", "l", ""),
	'ळ': newConsonant("ḻ", "l.", ""),
	'व': newConsonant("v", "v", ""),
	'श': newConsonant("ś", "S", ""),
	'ष': newConsonant("ṣ", "s.", ""),
	'स': newConsonant("s", "s", ""),
	'ह': newConsonant("h", "H", ""),
}

var vowels = map[rune]token{
	'अ': newVowel("a", "'a", "'a"),
	'आ': newVowel("ā", "'a::", "'a"),
	'इ': newVowel("i", "'I", "'I"),
	'ई': newVowel("ī", "'i::", "'I"),
	'उ': newVowel("u", "'U", "'U"),
	'ऊ': newVowel("ū", "'u::", "'U"),
	'ऋ': newVowel("ṛ", "r 'I", "'I"),
	'ॠ': newVowel("ṝ", "r 'i::", "'I"),
	'ऌ': newVowel("ḷ", "l 'I", "'I"),
	'ॡ': newVowel("ḹ", "l 'i::", "'I"),
	'ए': newVowel("e", "'e::", "'e"),
	'ऐ': newVowel("ai", "'aI", "'I"),
	'ओ': newVowel("o", "'o::", "'o"),
	'औ': newVowel("au", "'aU", "'U"),
}

var vowelBySign = map[rune]rune{
	'ा': 'आ', 'ि': 'इ', 'ी': 'ई', 'ु': 'उ', 'ू': 'ऊ', 'ृ': 'ऋ', 'ॄ': 'ॠ',
	'ॢ': 'ऌ', 'ॣ': 'ॡ', 'े': 'ए', 'ै': 'ऐ', 'ो': 'ओ', 'ौ': 'औ',
}

// modifiers are valid only after a letter.
var modifiers = map[rune]token{
	'ं':      {kind: nasal, iast: "ṃ", phonemes: "m"},
	'ँ':      {kind: nasal, iast: "m̐", phonemes: "m"},
	'\ua8f3': {kind: nasal, iast: "m̐", phonemes: "m"}, // The Yajurvedic anusvara, ꣳ.
	'ः':      {kind: visarga, iast: "ḥ", phonemes: "H"},
}

var symbols = map[rune]token{
	'ॐ': {kind: om, iast: "oṃ", phonemes: "'o:: m m"},
	'ऽ': {kind: avagraha, iast: "’"},
	' ': {kind: wordBreak, iast: " "},
	'-': {kind: wordBreak, iast: "-"},
	',': {kind: phraseBreak, iast: ", ", pauseMs: 250},
	'।': {kind: phraseBreak, iast: " ", pauseMs: 500},
	'॥': {kind: phraseBreak, iast: " ", pauseMs: 900},
}

// silentMarks are the Vedic accents and the zero-width joiners.
const silentMarks = "\u0951\u0952\u1cda\u200c\u200d"

func newConsonant(iast, phonemes, precedingNasal string) token {
	return token{kind: consonant, iast: iast, phonemes: phonemes, precedingNasal: precedingNasal}
}

func newVowel(iast, phonemes, visargaEcho string) token {
	return token{kind: vowel, iast: iast, phonemes: phonemes, visargaEcho: visargaEcho}
}
