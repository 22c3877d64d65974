package audio

import (
	"slices"
	"testing"
)

const (
	formatSizeOffset    = 16
	sampleRateOffset    = 24
	bitsPerSampleOffset = 34
	dataChunkOffset     = 36
)

func TestDecodeWAVSkipsUnknownChunks(t *testing.T) {
	const oddSizedChunk = "LIST\x03\x00\x00\x00abc\x00"
	file := slices.Insert(buildSilentWAV(250), dataChunkOffset, []byte(oddSizedChunk)...)

	samples, err := decodeWAV(file)

	if err != nil {
		t.Fatal(err)
	}
	assertEqual(t, 250, samples.getDurationMs())
}

func TestDecodeWAVReadsExtensibleFormat(t *testing.T) {
	const pcmExtension = "\x16\x00\x10\x00\x03\x00\x00\x00" + "\x01\x00\x00\x00\x00\x00\x10\x00\x80\x00\x00\xaa\x00\x38\x9b\x71"
	file := slices.Insert(buildSilentWAV(250), dataChunkOffset, []byte(pcmExtension)...)
	copy(file[formatSizeOffset:], "\x28\x00\x00\x00\xfe\xff")

	samples, err := decodeWAV(file)

	if err != nil {
		t.Fatal(err)
	}
	assertEqual(t, 250, samples.getDurationMs())
}

func TestDecodeWAVRejectsUnsupportedInput(t *testing.T) {
	overwriteBytes := func(offset int, data ...byte) []byte {
		return slices.Replace(buildSilentWAV(10), offset, offset+len(data), data...)
	}
	tests := []struct {
		name     string
		file     []byte
		expected string
	}{
		{"empty", nil, "not in WAV format"},
		{"truncated format", buildSilentWAV(10)[:sampleRateOffset], "decode WAV format"},
		{"no data chunk", buildSilentWAV(10)[:dataChunkOffset], "no data chunk"},
		{"no samples", buildSilentWAV(0), "no samples"},
		{"24-bit samples", overwriteBytes(bitsPerSampleOffset, 24), "must be 16-bit PCM"},
		{"zero sample rate", overwriteBytes(sampleRateOffset, 0, 0, 0, 0), "sample rate"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := decodeWAV(test.file)

			assertErrorContains(t, test.expected, err)
		})
	}
}

func TestJoinSegmentsRejectsMixedSampleRates(t *testing.T) {
	_, _, err := joinSegments([]pcm{{sampleRate: 16000, channelCount: 1}, {sampleRate: 22050, channelCount: 1}}, lineGapMs)

	assertErrorContains(t, "differ in sample rate", err)
}
