DROP TABLE progress_resets, record_documents, attempts;
