package devanagari

import "testing"

func TestTransliterate(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"verse", gitaLine, "dharmakṣetre kurukṣetre samavetā yuyutsavaḥ"},
		{"om", "ॐ नमः शिवाय॥", "oṃ namaḥ śivāya"},
		{"avagraha", "सङ्गोऽस्त्वकर्मणि", "saṅgo’stvakarmaṇi"},
		{"candrabindu", "श्रद्धावाँल्लभते", "śraddhāvām̐llabhate"},
		{"Vedic accents", "अ॒ग्निमी॑ळे", "agnimīḻe"},
		{"zero-width joiner", "क्\u200dष", "kṣa"},
		{"hiatus", "प्रउग", "praüga"},
		{"danda inside a line", "शान्तिः।शान्तिः ॥", "śāntiḥ śāntiḥ"},
		{"comma and hyphen", "नमः, गन्ध-पुष्पम्", "namaḥ, gandha-puṣpam"},
		{"vowels", "अ आ इ ई उ ऊ ऋ ॠ ऌ ॡ ए ऐ ओ औ", "a ā i ī u ū ṛ ṝ ḷ ḹ e ai o au"},
		{"vowel signs", "का कि की कु कू कृ कॄ कॢ कॣ के कै को कौ", "kā ki kī ku kū kṛ kṝ kḷ kḹ ke kai ko kau"},
		{"stops", "कखगघङ चछजझञ टठडढण तथदधन पफबभम", "kakhagaghaṅa cachajajhaña ṭaṭhaḍaḍhaṇa tathadadhana paphababhama"},
		{"other consonants", "यरलव शषसह", "yaralava śaṣasaha"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := mustParse(t, test.text).Transliterate(); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}
