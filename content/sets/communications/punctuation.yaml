id: communications-punctuation
areaId: communications
title: Punctuation and capitalization
order: 3
isPremium: true
keyRules:
  - >-
    Join two independent clauses with a semicolon or with a comma and a coordinating conjunction,
    not with a comma alone.
  - >-
    Put commas around information that could be removed, but not around words that identify which
    one is meant.
  - >-
    Form a singular possessive with 's, and add only an apostrophe to a plural that ends in s.
  - >-
    In American style, periods and commas go inside closing quotation marks, and colons and semicolons
    go outside.
  - >-
    Hyphenate a compound modifier before a noun, unless its first word is an adverb ending in
    -ly.
items:
  - id: communications-punctuation-serial-comma
    kind: term
    prompt: Serial comma
    answer: The mark placed before "and" or "or" in a list of three or more items.
    explanation: Most legal style guides favor it because leaving it out can create ambiguity.
    authority: Standard English usage
  - id: communications-punctuation-comma-splice
    kind: term
    prompt: Comma splice
    answer: The error of joining two complete sentences with only the mark for a brief pause.
    explanation: '"The jury returned, the judge read the verdict" is an example.'
    authority: Standard English usage
  - id: communications-punctuation-semicolon
    kind: term
    prompt: Semicolon
    answer: The mark that links two closely related complete thoughts without a conjunction.
    explanation: It also separates list items that contain commas.
    authority: Standard English usage
  - id: communications-punctuation-colon
    kind: term
    prompt: Colon
    answer: >-
      The mark that follows a complete statement to introduce a list, quotation or explanation.
    explanation: It signals that what comes next delivers what was just promised.
    authority: Standard English usage
  - id: communications-punctuation-apostrophe
    kind: term
    prompt: Apostrophe
    answer: The mark that shows possession or the letters left out of a contraction.
    explanation: It is not used to make an ordinary noun plural.
    authority: Standard English usage
  - id: communications-punctuation-ellipsis
    kind: term
    prompt: Ellipsis
    answer: Three periods showing that words have been left out of a quotation.
    explanation: The omission must not change the meaning of the source.
    authority: Standard English usage
  - id: communications-punctuation-em-dash
    kind: term
    prompt: Em dash
    answer: The long horizontal mark that sets off an interruption with emphasis.
    explanation: Parentheses play down an aside, while this mark draws attention to it.
    authority: Standard English usage
  - id: communications-punctuation-appositive
    kind: term
    prompt: Appositive
    answer: A noun or noun phrase that renames the noun beside it.
    explanation: In "our expert, a chemist, testified," it is "a chemist."
    authority: Standard English usage
  - id: communications-punctuation-restrictive-clause
    kind: term
    prompt: Restrictive clause
    answer: A word group with its own verb that is essential to identify the noun it modifies.
    explanation: It takes no commas, as in "the car that ran the light."
    authority: Standard English usage
  - id: communications-punctuation-nonrestrictive-clause
    kind: term
    prompt: Nonrestrictive clause
    answer: >-
      A word group with its own verb that adds removable information about a noun already identified.
    explanation: It is set off by commas and often begins with "which."
    authority: Standard English usage
  - id: communications-punctuation-ly-hyphen
    kind: tf
    prompt: The phrase "a wholly owned subsidiary" is correctly written without a hyphen.
    answer: true
    explanation: >-
      "Wholly" is an -ly adverb and cannot be misread as describing the noun, so no hyphen is
      needed. Compare "a well-known firm."
    authority: Standard English usage
  - id: communications-punctuation-indirect-question
    kind: tf
    prompt: >-
      An indirect question, such as one beginning "The judge asked whether," ends with a question
      mark.
    answer: false
    explanation: >-
      An indirect question is a statement and ends with a period. A question mark belongs to a
      direct question.
    authority: Standard English usage
  - id: communications-punctuation-month-year
    kind: tf
    prompt: >-
      No comma is needed between the month and the year in "The lease began in March 2021."
    answer: true
    explanation: >-
      A month and year alone take no comma. Commas are needed when the day follows the month.
    authority: Standard English usage
  - id: communications-punctuation-seasons
    kind: tf
    prompt: >-
      The names of seasons are capitalized in ordinary text, as in "The trial is set for next
      Spring."
    answer: false
    explanation: >-
      Seasons are common nouns and are lowercase. Months and days of the week are capitalized.
    authority: Standard English usage
  - id: communications-punctuation-nested-quotation
    kind: tf
    prompt: >-
      In American style, a quotation inside a short quotation is enclosed in single quotation
      marks.
    answer: true
    explanation: >-
      Double marks enclose the main quotation and single marks the inner one. This shows the reader
      where each speaker's words end.
    authority: Standard English usage
  - id: communications-punctuation-however
    kind: mcq
    prompt: Which sentence is punctuated correctly?
    options:
      - The offer was fair, however the client refused it.
      - The offer was fair, however, the client refused it.
      - The offer was fair; however, the client refused it.
      - The offer was fair however; the client refused it.
    answer: The offer was fair; however, the client refused it.
    explanation: >-
      "However" is not a coordinating conjunction, so the two clauses need a semicolon or a period
      between them. Commas on both sides leave a comma splice.
    authority: Standard English usage
  - id: communications-punctuation-plural-possessive
    kind: mcq
    prompt: Three witnesses each gave a statement. Which phrase is correct?
    options:
      - the witnesses's statements
      - the witness's statements
      - the witnesses statements
      - the witnesses' statements
    answer: the witnesses' statements
    explanation: >-
      A plural that ends in s takes only an apostrophe. "Witness's" is the possessive of one witness.
    authority: Standard English usage
  - id: communications-punctuation-irregular-possessive
    kind: mcq
    prompt: Which sentence uses apostrophes correctly?
    options:
      - The childrens guardian filed her report.
      - The childrens' guardian filed her report.
      - The children's guardian filed her report.
      - The children's guardian filed two report's.
    answer: The children's guardian filed her report.
    explanation: >-
      A plural that does not end in s forms its possessive with 's. "Childrens'" treats the word
      as if its plural ended in s.
    authority: Standard English usage
  - id: communications-punctuation-introductory-clause
    kind: mcq
    prompt: Which sentence is punctuated correctly?
    options:
      - After the jury left; the judge spoke to counsel.
      - After the jury left, the judge spoke to counsel.
      - After, the jury left the judge spoke to counsel.
      - After the jury left the judge, spoke to counsel.
    answer: After the jury left, the judge spoke to counsel.
    explanation: >-
      A comma follows an introductory dependent clause. A semicolon is wrong because "After the
      jury left" cannot stand alone.
    authority: Standard English usage
  - id: communications-punctuation-only-some
    kind: mcq
    prompt: >-
      A firm will dismiss only those clerks who falsified records. Which sentence says that?
    options:
      - The clerks who falsified records, will be dismissed.
      - The clerks who falsified records will be dismissed.
      - The clerks, who falsified records will be dismissed.
      - The clerks, who falsified records, will be dismissed.
    answer: The clerks who falsified records will be dismissed.
    explanation: >-
      Without commas, the clause identifies which clerks are meant. A pair of commas would say
      that all the clerks falsified records and all will go.
    authority: Standard English usage
  - id: communications-punctuation-quotation-period
    kind: mcq
    prompt: Which sentence follows American punctuation style?
    options:
      - The witness said, "The light was red".
      - The witness said; "The light was red."
      - The witness said "the light was red".
      - The witness said, "The light was red."
    answer: The witness said, "The light was red."
    explanation: >-
      A comma introduces the quotation, and the period goes inside the closing mark. American
      style keeps it inside even when only a word or phrase is quoted.
    authority: Standard English usage
  - id: communications-punctuation-question-outside
    kind: mcq
    prompt: Which sentence is punctuated correctly?
    options:
      - Did the lease really say "no pets"?
      - Did the lease really say "no pets."?
      - Did the lease really say "no pets?".
      - Did the lease really say "no pets?"
    answer: Did the lease really say "no pets"?
    explanation: >-
      A question mark goes outside the quotation marks when the whole sentence, not the quoted
      matter, is the question. It goes inside only when the quoted words ask something.
    authority: Standard English usage
  - id: communications-punctuation-list-introduction
    kind: mcq
    prompt: Which sentence uses a colon correctly in formal writing?
    options:
      - 'Bring these three items: the deed, the survey, and the note.'
      - 'The file consists of: the deed, the survey, and the note.'
      - 'Bring papers such as: the deed and the note.'
      - 'Please bring: the deed, the survey, and the note.'
    answer: 'Bring these three items: the deed, the survey, and the note.'
    explanation: >-
      In running text, a colon follows a complete statement. It should not separate a verb or
      preposition from its objects.
    authority: Standard English usage
  - id: communications-punctuation-full-date
    kind: mcq
    prompt: Which sentence punctuates the date correctly in standard American style?
    options:
      - The contract was signed on May, 4, 2022 in the seller's office.
      - The contract was signed on May 4 2022 in the seller's office.
      - The contract was signed on May 4, 2022, in the seller's office.
      - The contract was signed on May 4 2022, in the seller's office.
    answer: The contract was signed on May 4, 2022, in the seller's office.
    explanation: >-
      In a month-day-year date, commas go before and after the year. No comma separates the month
      from the day.
    authority: Standard English usage
  - id: communications-punctuation-compound-modifier
    kind: mcq
    prompt: Which sentence is hyphenated correctly?
    options:
      - The parties signed a five-year-lease.
      - The parties signed a lease for five-years.
      - The parties signed a five year-lease.
      - The parties signed a five-year lease.
    answer: The parties signed a five-year lease.
    explanation: >-
      Words that act together as one adjective before a noun are hyphenated. The noun itself is
      not joined to them, and "five years" standing alone needs no hyphen.
    authority: Standard English usage
  - id: communications-punctuation-complex-list
    kind: mcq
    prompt: Which list of three offices is punctuated most clearly?
    options:
      - Austin, Texas, Reno, Nevada, and Salem, Oregon
      - Austin; Texas, Reno; Nevada, and Salem; Oregon
      - 'Austin, Texas: Reno, Nevada: and Salem, Oregon'
      - Austin, Texas; Reno, Nevada; and Salem, Oregon
    answer: Austin, Texas; Reno, Nevada; and Salem, Oregon
    explanation: >-
      Semicolons separate items that contain their own commas. With commas alone, the reader cannot
      see at once where each item ends.
    authority: Standard English usage
  - id: communications-punctuation-titles
    kind: mcq
    prompt: Which sentence is capitalized correctly?
    options:
      - The judge met with a Senator from Ohio on tuesday.
      - The Judge met with a Senator from Ohio on tuesday.
      - The judge met with a senator from Ohio on Tuesday.
      - The judge met with a senator from ohio on Tuesday.
    answer: The judge met with a senator from Ohio on Tuesday.
    explanation: >-
      Names of states and days are proper nouns. A title such as "senator" is lowercase when it
      does not come directly before a name.
    authority: Standard English usage
  - id: communications-punctuation-source-error
    kind: mcq
    prompt: >-
      A paralegal quotes a letter that says "the principle balance is due." How should she show
      that the misspelling is in the original?
    options:
      - Put "(emphasis added)" after the quotation
      - Put "[sic]" after the misspelled word
      - Put an ellipsis in place of the word
      - Correct the word without comment
    answer: Put "[sic]" after the misspelled word
    explanation: >-
      "Sic" in brackets tells the reader that the error was copied faithfully. A silent correction
      makes the quotation inexact.
    authority: Standard English usage
  - id: communications-punctuation-joint-ownership
    kind: mcq
    prompt: A landlord and a tenant share one lawyer. Which phrase shows that?
    options:
      - the landlord and tenant's lawyer
      - the landlords and tenants' lawyer
      - the landlord's and tenant lawyer
      - the landlord's and tenant's lawyers
    answer: the landlord and tenant's lawyer
    explanation: >-
      For joint possession, only the last noun takes the apostrophe. Making each noun possessive,
      with a plural after it, shows that each has a separate lawyer.
    authority: Standard English usage
  - id: communications-punctuation-renaming-phrase
    kind: mcq
    prompt: The company has one president. Which sentence is punctuated correctly?
    options:
      - The company's president, a former banker signed the note.
      - The company's president; a former banker, signed the note.
      - The company's president, a former banker, signed the note.
      - The company's president a former banker, signed the note.
    answer: The company's president, a former banker, signed the note.
    explanation: >-
      A removable phrase in the middle of a sentence needs a comma at each end. Dropping the second
      comma is the most common version of this error.
    authority: Standard English usage
  - id: communications-punctuation-two-clauses
    kind: mcq
    prompt: Which sentence is punctuated correctly?
    options:
      - The seller signed the deed the buyer paid the price.
      - The seller signed the deed and, the buyer paid the price.
      - The seller signed the deed, and the buyer paid the price.
      - The seller, signed the deed and the buyer paid the price.
    answer: The seller signed the deed, and the buyer paid the price.
    explanation: >-
      When a coordinating conjunction joins two independent clauses, the comma goes before it.
      A single comma never separates a subject from its verb.
    authority: Standard English usage
