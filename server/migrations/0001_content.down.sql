DROP TABLE content_documents, publications;
