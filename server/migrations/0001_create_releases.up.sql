CREATE TABLE releases (
    version      bigint PRIMARY KEY CHECK (version > 0),
    published_at timestamptz NOT NULL DEFAULT now()
);

-- The documents of the newest release. body is bytea because checksum covers its exact bytes.
CREATE TABLE documents (
    path     text PRIMARY KEY,
    version  bigint NOT NULL REFERENCES releases,
    checksum text NOT NULL,
    body     bytea NOT NULL
);
