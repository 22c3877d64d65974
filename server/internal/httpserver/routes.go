package httpserver

import (
	"io"
	"net/http"
	"runtime/debug"
)

// Handler returns the route table. ServeMux answers 404 for other paths and 405 for other methods.
func (s *Server) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /catalog/index", s.handleGetIndex)
	mux.HandleFunc("GET /catalog/search-index", s.handleGetSearchIndex)
	mux.HandleFunc("GET /catalog/{kind}/{id}", s.handleGetEntity)
	mux.HandleFunc("GET /audio/{name}", s.handleGetAudio)
	mux.HandleFunc("GET /healthz", s.handleGetHealth)
	return s.recoverPanics(setCommonHeaders(mux))
}

func (s *Server) handleGetHealth(w http.ResponseWriter, _ *http.Request) {
	if !s.snapshot.Load().hasRelease() {
		respondNoRelease(w)
		return
	}
	w.Header().Set("Content-Type", "text/plain; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	io.WriteString(w, "ok\n")
}

func respondNoRelease(w http.ResponseWriter) {
	http.Error(w, "no release is loaded", http.StatusServiceUnavailable)
}

func setCommonHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", "*") // The catalog is public.
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

// recoverPanics replaces net/http's panic log, which includes the client's address.
func (s *Server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if cause := recover(); cause != nil {
				s.logger.Error("handler panicked", "pattern", r.Pattern, "cause", cause, "stack", string(debug.Stack()))
				panic(http.ErrAbortHandler) // net/http closes the connection and logs nothing.
			}
		}()
		next.ServeHTTP(w, r)
	})
}
