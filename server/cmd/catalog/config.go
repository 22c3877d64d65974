package main

import (
	"cmp"
	"os"
)

type config struct {
	databaseURL    string
	audioDirectory string
	listenAddress  string
	speechCommand  string
}

func loadConfig() config {
	return config{
		databaseURL:    os.Getenv("DATABASE_URL"),
		audioDirectory: cmp.Or(os.Getenv("AUDIO_DIRECTORY"), "data/audio"),
		listenAddress:  cmp.Or(os.Getenv("LISTEN_ADDRESS"), ":8080"),
		speechCommand:  os.Getenv("SPEECH_COMMAND"),
	}
}
