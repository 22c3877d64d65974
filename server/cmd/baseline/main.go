// Command baseline is a minimal net/http server, which answers every request with one body from
// memory. benchmarks/host.sh runs it to separate the host's cost from the library's.
package main

import (
	"flag"
	"log"
	"net/http"
	"strconv"
)

func main() {
	address := flag.String("address", "127.0.0.1:8096", "address to listen on")
	bodyBytes := flag.Int("body-bytes", 0, "length of the response body")
	flag.Parse()

	body := make([]byte, *bodyBytes)
	contentLength := strconv.Itoa(len(body))
	http.HandleFunc("/", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/octet-stream")
		w.Header().Set("Content-Length", contentLength)
		w.Write(body)
	})
	log.Fatal(http.ListenAndServe(*address, nil))
}
