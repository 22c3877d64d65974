DROP TABLE documents;
DROP TABLE releases;
