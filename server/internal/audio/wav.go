package audio

import (
	"encoding/binary"
	"errors"
	"fmt"
)

const (
	pcmEncoding    = 1
	bytesPerSample = 2
	minSampleRate  = 8000
	maxSampleRate  = 96000

	// A "fmt " chunk with extensibleEncoding holds the actual encoding at subformatOffset.
	extensibleEncoding = 0xfffe
	subformatOffset    = 24
)

// wavFormat is the body of a WAV file's "fmt " chunk.
type wavFormat struct {
	Encoding       uint16
	ChannelCount   uint16
	SampleRate     uint32
	BytesPerSecond uint32
	BytesPerFrame  uint16
	BitsPerSample  uint16
}

// pcm is 16-bit little-endian audio.
type pcm struct {
	sampleRate   int
	channelCount int
	data         []byte
	isTruncated  bool // The WAV file declared more data than it held.
}

// decodeWAV accepts a data chunk that is shorter than its declared size, since a program that
// writes to a pipe can only declare a placeholder.
func decodeWAV(file []byte) (pcm, error) {
	if len(file) < 12 || string(file[:4]) != "RIFF" || string(file[8:12]) != "WAVE" {
		return pcm{}, errors.New("audio is not in WAV format")
	}
	var format wavFormat
	for chunks := file[12:]; len(chunks) >= 8; {
		id, size, body := string(chunks[:4]), int(binary.LittleEndian.Uint32(chunks[4:])), chunks[8:]
		switch id {
		case "fmt ":
			if _, err := binary.Decode(body, binary.LittleEndian, &format); err != nil {
				return pcm{}, fmt.Errorf("decode WAV format: %w", err)
			}
			if format.Encoding == extensibleEncoding && len(body) >= subformatOffset+2 {
				format.Encoding = binary.LittleEndian.Uint16(body[subformatOffset:])
			}
		case "data":
			samples, err := newPCM(format, body[:min(size, len(body))])
			samples.isTruncated = size > len(body)
			return samples, err
		}
		paddedSize := size + size%2
		chunks = body[min(paddedSize, len(body)):]
	}
	return pcm{}, errors.New("WAV audio has no data chunk")
}

func newPCM(format wavFormat, data []byte) (pcm, error) {
	if format.Encoding != pcmEncoding || format.BitsPerSample != 8*bytesPerSample || format.ChannelCount < 1 || format.ChannelCount > 2 {
		return pcm{}, errors.New("WAV audio must be 16-bit PCM, mono or stereo")
	}
	if format.SampleRate < minSampleRate || format.SampleRate > maxSampleRate {
		return pcm{}, fmt.Errorf("WAV sample rate must be from %d to %d Hz, not %d", minSampleRate, maxSampleRate, format.SampleRate)
	}
	samples := pcm{sampleRate: int(format.SampleRate), channelCount: int(format.ChannelCount)}
	samples.data = data[:len(data)-len(data)%samples.getFrameBytes()]
	if len(samples.data) == 0 {
		return pcm{}, errors.New("WAV audio has no samples")
	}
	return samples, nil
}

func (p pcm) encodeWAV() []byte {
	order := binary.LittleEndian
	file := order.AppendUint32([]byte("RIFF"), uint32(36+len(p.data)))
	file = order.AppendUint32(append(file, "WAVEfmt "...), 16)
	file = order.AppendUint16(file, pcmEncoding)
	file = order.AppendUint16(file, uint16(p.channelCount))
	file = order.AppendUint32(file, uint32(p.sampleRate))
	file = order.AppendUint32(file, uint32(p.sampleRate*p.getFrameBytes()))
	file = order.AppendUint16(file, uint16(p.getFrameBytes()))
	file = order.AppendUint16(file, 8*bytesPerSample)
	file = order.AppendUint32(append(file, "data"...), uint32(len(p.data)))
	return append(file, p.data...)
}

func (p pcm) getFrameBytes() int {
	return p.channelCount * bytesPerSample
}

func (p pcm) getDurationMs() int {
	return len(p.data) / p.getFrameBytes() * 1000 / p.sampleRate
}

// joinSegments puts gapMs of silence after each segment, and returns the offset of each.
func joinSegments(segments []pcm, gapMs int) (joined pcm, offsetsMs []int, err error) {
	joined = pcm{sampleRate: segments[0].sampleRate, channelCount: segments[0].channelCount}
	silence := make([]byte, joined.sampleRate*gapMs/1000*joined.getFrameBytes())
	for _, segment := range segments {
		if segment.sampleRate != joined.sampleRate || segment.channelCount != joined.channelCount {
			return pcm{}, nil, errors.New("lines of one verse differ in sample rate or channel count")
		}
		offsetsMs = append(offsetsMs, joined.getDurationMs())
		joined.data = append(joined.data, segment.data...)
		joined.data = append(joined.data, silence...)
	}
	return joined, offsetsMs, nil
}
