package audio

import (
	"context"
	"fmt"
	"strings"

	"vidhivat/server/internal/api"
)

// externalSource is the program named by SPEECH_COMMAND. docs/server.md defines its protocol.
type externalSource struct {
	program         string
	voiceByLanguage map[Language]string
}

func newExternalSource(ctx context.Context, program string) (externalSource, error) {
	output, err := runProgram(ctx, program, []string{"voices"}, nil)
	if err != nil {
		return externalSource{}, err
	}
	voiceByLanguage := map[Language]string{}
	for line := range strings.SplitSeq(strings.TrimSpace(string(output)), "\n") {
		language, voice, found := strings.Cut(strings.TrimSpace(line), " ")
		if !found {
			return externalSource{}, fmt.Errorf(`%s voices: expected "LANGUAGE VOICE", actual %q`, program, line)
		}
		voiceByLanguage[Language(language)] = voice
	}
	return externalSource{program: program, voiceByLanguage: voiceByLanguage}, nil
}

func (s externalSource) supports(utterance Utterance) bool {
	return s.voiceByLanguage[utterance.Language] != ""
}

func (s externalSource) createJob(utterance Utterance) (job, error) {
	return synthesisJob{
		program:       s.program,
		Source:        api.AudioSourceExternalTts,
		EngineVersion: s.voiceByLanguage[utterance.Language],
		Arguments:     []string{"speak", string(utterance.Language)},
		Inputs:        splitSegments(utterance),
		IsVerse:       utterance.IsVerse,
	}, nil
}
