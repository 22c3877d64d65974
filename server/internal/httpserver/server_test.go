package httpserver

import (
	"context"
	"io"
	"net"
	"net/http"
	"testing"
)

func TestShutdownCompletesResponseInProgress(t *testing.T) {
	const clipBytes = 32 << 20 // More than the socket buffers hold.
	server := newTestServer(t, 1)
	requireNoError(t, server.audioRoot.WriteFile(clipName, make([]byte, clipBytes), 0o644))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	requireNoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(ctx, listener) }()
	response, err := http.Get("http://" + listener.Addr().String() + "/audio/" + clipName)
	requireNoError(t, err)
	defer response.Body.Close()

	cancel()

	receivedBytes, err := io.Copy(io.Discard, response.Body)
	requireNoError(t, err)
	requireNoError(t, <-serveErrors)
	assertEqual(t, clipBytes, receivedBytes)
}
