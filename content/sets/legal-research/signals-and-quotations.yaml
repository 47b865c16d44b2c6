id: legal-research-signals-and-quotations
areaId: legal-research
title: Signals, quotations and other citations
order: 7
isPremium: true
keyRules:
  - >-
    A federal statute is cited by title, code and section, preferably to the official code.
  - >-
    An introductory signal tells the reader how the cited authority relates to the statement before
    it.
  - >-
    Use no signal when the authority directly states the point or is the source of a quotation.
  - >-
    "Id." refers to the immediately preceding authority, and only when that citation contains
    a single authority.
  - >-
    A quotation must match its source exactly, with every omission, alteration and added emphasis
    shown.
items:
  - id: legal-research-signals-and-quotations-id
    kind: term
    prompt: Id.
    answer: The short citation that refers to the authority cited immediately before.
    explanation: Its period is italicized or underlined along with the letters.
    authority: The Bluebook, Rule 4.1
  - id: legal-research-signals-and-quotations-supra
    kind: term
    prompt: Supra
    answer: >-
      The word that sends the reader back to a book or article cited in full earlier, after other
      citations intervene.
    explanation: It follows the author's surname.
    authority: The Bluebook, Rule 4.2
  - id: legal-research-signals-and-quotations-infra
    kind: term
    prompt: Infra
    answer: The word that sends the reader ahead to a later part of the same document.
    explanation: It is Latin for "below" and is used for internal cross-references.
    authority: The Bluebook, Rule 3.5
  - id: legal-research-signals-and-quotations-cf
    kind: term
    prompt: Cf.
    answer: >-
      The signal for authority that supports a different point that is analogous enough to lend
      support.
    explanation: It usually needs a parenthetical to make the analogy clear.
    authority: The Bluebook, Rule 1.2
  - id: legal-research-signals-and-quotations-contra
    kind: term
    prompt: Contra
    answer: The signal for authority that directly states the opposite of the proposition.
    explanation: It is the negative counterpart of citing with no signal.
    authority: The Bluebook, Rule 1.2
  - id: legal-research-signals-and-quotations-see-generally
    kind: term
    prompt: See generally
    answer: The signal for authority that offers helpful background on the subject.
    explanation: It often introduces a treatise or an article.
    authority: The Bluebook, Rule 1.2
  - id: legal-research-signals-and-quotations-string
    kind: term
    prompt: String citation
    answer: A list of several authorities given together for one proposition.
    explanation: It is useful for showing a trend but wastes space on a settled point.
    authority: Legal citation convention
  - id: legal-research-signals-and-quotations-parenthetical
    kind: term
    prompt: Explanatory parenthetical
    answer: A brief phrase after a citation that tells the reader why the authority is relevant.
    explanation: It usually begins with a participle such as "holding" or "finding."
    authority: The Bluebook, Rule 1.5
  - id: legal-research-signals-and-quotations-authorities-table
    kind: term
    prompt: Table of authorities
    answer: >-
      A brief's list of the cases, statutes and other sources cited, with the pages where each
      appears.
    explanation: In a federal appellate brief, the cases are listed alphabetically.
    authority: Fed. R. App. P. 28(a)(3)
  - id: legal-research-signals-and-quotations-passim
    kind: term
    prompt: Passim
    answer: >-
      A word used in place of page numbers to show that a source is cited throughout a document.
    explanation: Some courts forbid it and require every page to be listed.
    authority: Legal citation convention
  - id: legal-research-signals-and-quotations-statute-short-form
    kind: tf
    prompt: Under the Bluebook, "supra" is the ordinary short form for a statute cited earlier.
    answer: false
    explanation: >-
      "Supra" is not used for statutes, cases or constitutions except in extraordinary circumstances.
      A statute is shortened to its section number or to "id."
    authority: The Bluebook, Rules 4.2, 12.10
  - id: legal-research-signals-and-quotations-two-sections
    kind: tf
    prompt: >-
      Two section symbols are used when a citation refers to more than one section of a code.
    answer: true
    explanation: >-
      The plural form is "§§," as in 28 U.S.C. §§ 1331-1332. A single section takes one symbol.
    authority: The Bluebook, Rule 3.3
  - id: legal-research-signals-and-quotations-constitution-date
    kind: tf
    prompt: >-
      A citation to a provision of the U.S. Constitution that is currently in force includes the
      year of ratification.
    answer: false
    explanation: >-
      Current constitutional provisions are cited without a date. A date is added when the provision
      has been repealed or superseded.
    authority: The Bluebook, Rule 11
  - id: legal-research-signals-and-quotations-semicolons
    kind: tf
    prompt: Authorities cited together after one signal are separated by semicolons.
    answer: true
    explanation: >-
      Semicolons mark where one authority ends and the next begins. Commas would be confusing
      because citations contain commas of their own.
    authority: The Bluebook, Rules 1.1, 1.4
  - id: legal-research-signals-and-quotations-paraphrase
    kind: tf
    prompt: >-
      A statement of law that paraphrases an opinion needs a citation even though nothing is quoted.
    answer: true
    explanation: >-
      The reader must be able to verify each legal proposition. Paraphrasing removes the need
      for quotation marks, not for the citation.
    authority: Legal citation convention
  - id: legal-research-signals-and-quotations-added-italics
    kind: mcq
    prompt: >-
      A paralegal italicizes three words in a quotation from an opinion in order to stress them.
      What must be done?
    options:
      - Nothing further is needed
      - Put "[sic]" after the words
      - Put "(emphasis added)" after the citation
      - Put brackets around the words
    answer: Put "(emphasis added)" after the citation
    explanation: >-
      The reader must be told that the stress is the writer's and not the court's. "[Sic]" marks
      an error in the original.
    authority: The Bluebook, Rule 5.2
  - id: legal-research-signals-and-quotations-long-quotation
    kind: mcq
    prompt: Under the Bluebook, how is a quotation of 70 words presented in a brief?
    options:
      - Indented, with quotation marks
      - Indented on both sides, without quotation marks
      - In a footnote only
      - In the text, in italics
    answer: Indented on both sides, without quotation marks
    explanation: >-
      A quotation of 50 or more words is set off as a block. The indentation takes the place of
      the outer quotation marks.
    authority: The Bluebook, Rule 5.1
  - id: legal-research-signals-and-quotations-reading-statute
    kind: mcq
    prompt: In "42 U.S.C. § 1983," what does 42 identify?
    options:
      - The chapter number
      - The enacting Congress
      - The volume on the shelf
      - The title, a broad subject division
    answer: The title, a broad subject division
    explanation: >-
      The Code is divided by subject into numbered titles. One title may fill many volumes, so
      the number is not a volume number.
    authority: The Bluebook, Rule 12.3
  - id: legal-research-signals-and-quotations-after-two-cases
    kind: mcq
    prompt: >-
      A citation sentence lists two cases. The next sentence relies on the second of them. How
      should it be cited?
    options:
      - With "Id." and the page
      - With a short form that names the case
      - With "Ibid." alone
      - With "Id." and the year
    answer: With a short form that names the case
    explanation: >-
      "Id." may not be used when the preceding citation contains more than one authority. A short
      form with the party name removes the doubt.
    authority: The Bluebook, Rule 4.1
  - id: legal-research-signals-and-quotations-inferential-step
    kind: mcq
    prompt: >-
      A case does not state the writer's proposition, but the proposition obviously follows from
      it. Which signal is proper?
    options:
      - See generally
      - Accord
      - See
      - But see
    answer: See
    explanation: >-
      "See" shows clear support that requires an inferential step. "Accord" introduces additional
      authorities that directly state or clearly support a point after another has been quoted
      or named.
    authority: The Bluebook, Rule 1.2
  - id: legal-research-signals-and-quotations-one-of-many
    kind: mcq
    prompt: >-
      Dozens of cases state a rule, and the writer cites just two as samples. Which signal conveys
      that?
    options:
      - But cf.
      - Compare
      - See also
      - E.g.,
    answer: E.g.,
    explanation: >-
      "E.g." shows that other authorities say the same thing but are not listed. "See also" adds
      further support after direct authority has already been cited.
    authority: The Bluebook, Rule 1.2
  - id: legal-research-signals-and-quotations-constitution-form
    kind: mcq
    prompt: Which citation to the Fourteenth Amendment's first section is in Bluebook form?
    options:
      - U.S. Constitution amend. 14(1)
      - U.S. Const. amend. XIV, § 1
      - U.S. Const. 14th Amend., § 1
      - Amendment XIV, U.S. Const., sec. 1
    answer: U.S. Const. amend. XIV, § 1
    explanation: >-
      The form names the constitution, then "amend." with a Roman numeral, then the section. An
      ordinal such as "14th" is not used.
    authority: The Bluebook, Rule 11
  - id: legal-research-signals-and-quotations-rule-form
    kind: mcq
    prompt: Which citation to the federal summary judgment rule is in Bluebook form?
    options:
      - 28 U.S.C. Civ. Rule 56
      - F.R.C.P. Rule Number 56
      - Fed. Rules Civ. Proc. § 56
      - Fed. R. Civ. P. 56
    answer: Fed. R. Civ. P. 56
    explanation: >-
      Current federal rules are cited by the abbreviated name of the set and the rule number.
      No section symbol or date is used.
    authority: The Bluebook, Rule 12.9.3
  - id: legal-research-signals-and-quotations-lowercase-change
    kind: mcq
    prompt: >-
      A quoted sentence begins with "The," but the writer works it into the middle of her own
      sentence as a phrase. How is the change to lowercase shown?
    options:
      - '"the"'
      - '"(t)he"'
      - '"[t]he"'
      - '". . . the"'
    answer: '"[t]he"'
    explanation: >-
      A changed letter is enclosed in square brackets. Parentheses would look like part of the
      original text.
    authority: The Bluebook, Rule 5.2
  - id: legal-research-signals-and-quotations-second-jurisdiction
    kind: mcq
    prompt: >-
      A brief quotes and cites one state's case. The writer then adds a case from another state
      that directly states the same rule. Which signal introduces the second case?
    options:
      - See generally
      - Accord
      - But see
      - Cf.
    answer: Accord
    explanation: >-
      "Accord" introduces further authority that directly supports the point when the text quotes
      or refers to only one source, often to show that another jurisdiction agrees. "Cf." would
      tell the reader that the case supports the point only by analogy.
    authority: The Bluebook, Rule 1.2
  - id: legal-research-signals-and-quotations-which-code
    kind: mcq
    prompt: >-
      A current federal statute is available in each of these sources. Which does the Bluebook
      prefer that a brief cite?
    options:
      - United States Code Annotated
      - United States Code Service
      - United States Code
      - Statutes at Large
    answer: United States Code
    explanation: >-
      The official code is cited when possible. The annotated codes are better research tools
      but are unofficial.
    authority: The Bluebook, Rule 12.2.1
  - id: legal-research-signals-and-quotations-same-case-new-page
    kind: mcq
    prompt: >-
      A memo cites page 410 of one case. The very next citation is to page 412 of the same case.
      Which form is proper?
    options:
      - Id. 412.
      - Id., p. 412.
      - Supra at 412.
      - Id. at 412.
    answer: Id. at 412.
    explanation: >-
      "Id." is followed by "at" and the new page, with no comma. The abbreviation "p." is not
      used.
    authority: The Bluebook, Rule 4.1
  - id: legal-research-signals-and-quotations-article-cite
    kind: mcq
    prompt: A citation includes "4 Harv. L. Rev. 193 (1890)." What kind of source is it?
    options:
      - A revised state statute
      - An article in a periodical
      - A treatise
      - A decision of a Massachusetts appellate court
    answer: An article in a periodical
    explanation: >-
      The form gives the volume, the abbreviated journal name, the first page and the year. "L.
      Rev." stands for Law Review, not for revised laws.
    authority: The Bluebook, Rule 16
  - id: legal-research-signals-and-quotations-nested-quotation
    kind: mcq
    prompt: >-
      A brief quotes a sentence from one case that itself quotes an earlier case. Under the Bluebook's
      traditional form, how is the earlier case credited?
    options:
      - In a "quoting" parenthetical
      - As subsequent history
      - With the signal "contra" before its name
      - In place of the later case
    answer: In a "quoting" parenthetical
    explanation: >-
      The citation to the later case is followed by a parenthetical identifying the case that
      it quotes. Subsequent history is only for later rulings in the same litigation.
    authority: The Bluebook, Rules 5.2, 10.6
  - id: legal-research-signals-and-quotations-signal-order
    kind: mcq
    prompt: >-
      A citation passage includes supporting, contradicting and background authorities. In which
      order do their signals appear?
    options:
      - Supporting, contradicting, background
      - Background, contradicting, supporting
      - Background, supporting, contradicting
      - Contradicting, supporting, background
    answer: Supporting, contradicting, background
    explanation: >-
      Supportive signals come first and "see generally" comes last. Background may be read first
      in research, but it is cited last.
    authority: The Bluebook, Rule 1.3
  - id: legal-research-signals-and-quotations-session-law-cite
    kind: mcq
    prompt: A citation reads "104 Stat. 327." To what does it point?
    options:
      - A volume and page of the federal session laws
      - A Senate bill number
      - A state code chapter
      - A title and section of the current United States Code
    answer: A volume and page of the federal session laws
    explanation: >-
      "Stat." is the abbreviation for the Statutes at Large, cited by volume and page. A code
      citation would use "U.S.C." and a section symbol.
    authority: The Bluebook, Rule 12.4
