DROP TABLE job_runs, item_statistics, reports, exhibits;
