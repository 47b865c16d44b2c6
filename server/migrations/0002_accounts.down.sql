DROP TABLE rate_limits, tokens, sign_in_codes, editors, users;
