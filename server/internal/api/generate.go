// Package api holds the response models, generated from api/openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
