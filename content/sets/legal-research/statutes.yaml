id: legal-research-statutes
areaId: legal-research
title: Statutes and legislative history
order: 3
isPremium: true
keyRules:
  - >-
    A federal law is published first as a slip law, then in the Statutes at Large and finally
    by subject in the United States Code.
  - >-
    The United States Code is official, while the U.S.C.A. and U.S.C.S. add case annotations and
    are updated faster.
  - >-
    Read a section with its definitions, neighboring sections and effective date, and check for
    amendments.
  - Use the version of a statute that was in force at the legally relevant time.
  - >-
    Committee reports are traditionally the weightiest legislative history, but none of it overrides
    clear text.
items:
  - id: legal-research-statutes-slip-law
    kind: term
    prompt: Slip law
    answer: The first official publication of a single new statute, issued by itself.
    explanation: In the federal system it already shows its future Statutes at Large page numbers.
    authority: 1 U.S.C. § 113
  - id: legal-research-statutes-session-laws
    kind: term
    prompt: Session laws
    answer: A legislature's enactments compiled in the order in which they were passed.
    explanation: They show each act whole, as passed, without later amendments.
    authority: 1 U.S.C. § 112
  - id: legal-research-statutes-codification
    kind: term
    prompt: Codification
    answer: The process of arranging the statutes currently in force by subject.
    explanation: It folds in amendments and drops repealed provisions.
    authority: 2 U.S.C. § 285b
  - id: legal-research-statutes-annotated-code
    kind: term
    prompt: Annotated code
    answer: >-
      A subject arrangement of statutes that adds case summaries and research references after
      each section.
    explanation: The statutory text is primary authority, but the added material is not.
    authority: Legal research convention
  - id: legal-research-statutes-pocket-part
    kind: term
    prompt: Pocket part
    answer: A paper update slipped inside the back cover of a bound law book.
    explanation: When it grows too thick, the publisher issues a separate pamphlet or a new volume.
    authority: Legal research convention
  - id: legal-research-statutes-private-law
    kind: term
    prompt: Private law
    answer: An act of Congress that applies only to a named individual or entity.
    explanation: >-
      Such acts often concern immigration or claims and are not placed in the United States Code.
    authority: Legal research convention
  - id: legal-research-statutes-legislative-history
    kind: term
    prompt: Legislative history
    answer: The whole body of documents produced as a bill moves toward enactment.
    explanation: Lawyers consult it for evidence of what ambiguous language was meant to do.
    authority: Legal research convention
  - id: legal-research-statutes-engrossed
    kind: term
    prompt: Engrossed bill
    answer: The official text of a measure as passed by one chamber.
    explanation: It includes floor amendments and is the version sent to the other chamber.
    authority: 1 U.S.C. § 106
  - id: legal-research-statutes-enrolled
    kind: term
    prompt: Enrolled bill
    answer: >-
      The final text of a measure, passed in identical form by both chambers and sent to the President.
    explanation: The presiding officers of both chambers sign it first.
    authority: 1 U.S.C. § 106
  - id: legal-research-statutes-uniform-act
    kind: term
    prompt: Uniform act
    answer: A proposed statute drafted for adoption by all states so that their laws will match.
    explanation: It has no force until a legislature enacts it, often with local changes.
    authority: Uniform Law Commission
  - id: legal-research-statutes-one-act-one-title
    kind: tf
    prompt: >-
      The provisions of a single public law can be scattered among several titles of the United
      States Code.
    answer: true
    explanation: >-
      The Code is arranged by subject, and one act may deal with many subjects. Classification
      tables show where each section went.
    authority: Legal research convention
  - id: legal-research-statutes-section-numbers
    kind: tf
    prompt: >-
      A federal statute has different title and section numbers in the U.S.C., the U.S.C.A. and
      the U.S.C.S.
    answer: false
    explanation: >-
      All three use the same title and section numbers. They differ in annotations and speed of
      updating.
    authority: Legal research convention
  - id: legal-research-statutes-bill-carryover
    kind: tf
    prompt: >-
      A federal bill that has not passed when a two-year Congress ends must be introduced again
      to be considered.
    answer: true
    explanation: >-
      Pending bills die at the end of a Congress. Because numbering restarts, a researcher needs
      both the bill number and the Congress.
    authority: Congressional practice
  - id: legal-research-statutes-notes-are-law
    kind: tf
    prompt: >-
      A provision enacted by Congress is law even if the United States Code prints it only as
      a note.
    answer: true
    explanation: >-
      Placement as a statutory note is an editorial decision that does not affect validity. Effective
      dates and transition rules often appear there.
    authority: Legal research convention
  - id: legal-research-statutes-all-cases
    kind: tf
    prompt: The annotations to a code section list every case that has cited the section.
    answer: false
    explanation: >-
      Editors select the cases that they consider significant, and publishers choose differently.
      A citator gives a fuller list.
    authority: Legal research convention
  - id: legal-research-statutes-public-law-number
    kind: mcq
    prompt: What do the numbers in "Pub. L. No. 101-336" indicate?
    options:
      - House bill 336 of 2001
      - The 336th public law enacted by the 101st Congress
      - Title 101, section 336 of the Code
      - Volume 101, page 336
    answer: The 336th public law enacted by the 101st Congress
    explanation: >-
      A public law number gives the Congress and the law's place in that Congress's sequence.
      It does not reveal where the law is codified.
    authority: Legal research convention
  - id: legal-research-statutes-conflicting-text
    kind: mcq
    prompt: >-
      The wording of a section in a Code title that has not been enacted into positive law differs
      from the Statutes at Large. Which controls?
    options:
      - Whichever version favors the defendant
      - The Statutes at Large, because the title is only prima facie evidence
      - The annotated code, because editors verify it
      - The Code, because it was published more recently
    answer: The Statutes at Large, because the title is only prima facie evidence
    explanation: >-
      A title not enacted into positive law is only prima facie evidence of the law. The text
      that Congress actually passed prevails, however recent the Code volume.
    authority: 1 U.S.C. §§ 112, 204(a)
  - id: legal-research-statutes-earlier-conduct
    kind: mcq
    prompt: >-
      A client's conduct occurred in 2018. The governing statute was substantively amended in
      2022, with prospective effect only. Which text should the paralegal retrieve?
    options:
      - The version in force when the conduct occurred
      - The original act as passed
      - The version in force today
      - The bill as first introduced
    answer: The version in force when the conduct occurred
    explanation: >-
      A prospective amendment does not govern earlier conduct. The current code shows only today's
      text, so a superseded volume or historical database is needed.
    authority: Landgraf v. USI Film Products, 511 U.S. 244 (1994)
  - id: legal-research-statutes-undefined-word
    kind: mcq
    prompt: >-
      A code section regulates "dealers" but does not say who counts as one. Where should the
      paralegal look first?
    options:
      - The definitions section of the same act or chapter
      - A current legal dictionary
      - Another state's similar statute
      - The sponsor's floor remarks
    answer: The definitions section of the same act or chapter
    explanation: >-
      A legislature's own definition controls and often sits near the start of the chapter. A
      dictionary is the fallback when the statute leaves the word undefined.
    authority: Legal research convention
  - id: legal-research-statutes-act-name
    kind: mcq
    prompt: >-
      An attorney asks for the Family and Medical Leave Act but gives no citation. Which tool
      leads most directly to its place in the Code?
    options:
      - Table of cases in a digest
      - Congressional Record index
      - Popular name table
      - List of CFR Sections Affected
    answer: Popular name table
    explanation: >-
      A popular name table lists acts by their common names with public law and code citations.
      The Congressional Record index leads to debates rather than codified text.
    authority: Legal research convention
  - id: legal-research-statutes-floor-debate
    kind: mcq
    prompt: >-
      A paralegal needs what senators said on the floor while debating a bill. Which source prints
      it?
    options:
      - Code of Federal Regulations
      - Federal Register daily issue
      - Congressional Record
      - United States Statutes at Large
    answer: Congressional Record
    explanation: >-
      The Congressional Record reports floor proceedings in both chambers. The Federal Register
      publishes executive branch documents.
    authority: 44 U.S.C. § 901
  - id: legal-research-statutes-weightiest-history
    kind: mcq
    prompt: Which kind of legislative history do courts traditionally give the most weight?
    options:
      - A lobbyist's hearing testimony
      - A committee report
      - A sponsor's later press release
      - An opponent's floor speech
    answer: A committee report
    explanation: >-
      A report states the considered understanding of the members who studied and drafted the
      bill. Hearing testimony shows only what witnesses urged.
    authority: Legal research convention
  - id: legal-research-statutes-pending-bill
    kind: mcq
    prompt: >-
      A client wants to follow the status of a bill now pending in the U.S. House. Which free
      site is designed for that?
    options:
      - Congress.gov
      - Regulations.gov
      - The PACER Case Locator
      - FederalRegister.gov
    answer: Congress.gov
    explanation: >-
      Congress.gov gives each bill's text, sponsors and actions. Regulations.gov tracks agency
      rulemaking instead.
    authority: Legal research convention
  - id: legal-research-statutes-interpreting-cases
    kind: mcq
    prompt: >-
      A paralegal has found the governing federal statute and now needs cases interpreting it.
      Which source is the best next stop?
    options:
      - The enrolled bill
      - Notes of decisions in the U.S.C.A.
      - The same section in the official United States Code
      - The slip law
    answer: Notes of decisions in the U.S.C.A.
    explanation: >-
      An annotated code summarizes interpreting cases by subtopic after each section. The official
      Code has no case annotations.
    authority: Legal research convention
  - id: legal-research-statutes-when-amended
    kind: mcq
    prompt: >-
      A paralegal needs to learn which acts created and amended a code section. Where is that
      listed?
    options:
      - In the source credits after the text
      - In the section's heading
      - In the case annotations
      - In the code's general subject index volumes
    answer: In the source credits after the text
    explanation: >-
      The credits, or history line, cite the enacting law and each amendment. Case annotations
      describe court decisions rather than enactments.
    authority: Legal research convention
  - id: legal-research-statutes-nothing-in-supplement
    kind: mcq
    prompt: >-
      A section appears in a bound code volume, and the volume's current pocket part shows only
      new case notes for it. What does that indicate?
    options:
      - The text is current through today
      - The text was unchanged as of the pocket part
      - The section was held unconstitutional
      - The section was repealed after the bound volume was printed
    answer: The text was unchanged as of the pocket part
    explanation: >-
      A pocket part prints amended text and notes repeals. Later pamphlets or an online source
      must still be checked for changes after its cutoff date.
    authority: Legal research convention
  - id: legal-research-statutes-city-fence
    kind: mcq
    prompt: >-
      A client asks about a city's limit on the height of backyard fences. Which source most likely
      contains the rule?
    options:
      - The state's session laws
      - The municipal code
      - The city's budget
      - The state administrative code
    answer: The municipal code
    explanation: >-
      Local ordinances are collected in a municipal code, often available on the city's website.
      The state administrative code holds state agency regulations.
    authority: Legal research convention
  - id: legal-research-statutes-laws-with-reports
    kind: mcq
    prompt: >-
      Which West publication reprints federal public laws together with selected committee reports?
    options:
      - Corpus Juris Secundum
      - U.S. Code Congressional and Administrative News
      - West's Federal Practice Digest
      - The bound permanent edition of the Congressional Record
    answer: U.S. Code Congressional and Administrative News
    explanation: >-
      Known as U.S.C.C.A.N., it is a convenient starting point for legislative history. The Congressional
      Record is a government publication devoted mainly to floor proceedings.
    authority: Legal research convention
  - id: legal-research-statutes-two-versions
    kind: mcq
    prompt: >-
      The House and Senate passed different versions of a bill, and negotiators from both agreed
      on a compromise. Which document best explains the compromise?
    options:
      - The House committee's original report
      - The first hearing transcript
      - The conference report
      - The introduced bill
    answer: The conference report
    explanation: >-
      The conference report and its joint explanatory statement address the final language. The
      original committee report describes a version that was later changed.
    authority: Congressional practice
  - id: legal-research-statutes-amendment-cases
    kind: mcq
    prompt: >-
      An attorney wants summaries of cases construing the Fourth Amendment, arranged by subtopic.
      Which source provides them?
    options:
      - The Statutes at Large for the year of ratification
      - The Constitution volumes of the U.S.C.S.
      - The Federal Register
      - Title 4 of the U.S.C.
    answer: The Constitution volumes of the U.S.C.S.
    explanation: >-
      The annotated federal codes include the Constitution with case notes for each provision.
      Title 4 of the Code concerns the flag and the states, not the Fourth Amendment.
    authority: Legal research convention
  - id: legal-research-statutes-many-states
    kind: mcq
    prompt: >-
      A client operating nationwide needs every state's statute on data breach notices. Which
      resource is the most efficient start?
    options:
      - A fifty-state survey
      - A regional digest
      - One state's annotated code
      - The United States Code index
    answer: A fifty-state survey
    explanation: >-
      A survey collects each state's citations on one subject, which the researcher then verifies.
      The United States Code contains only federal statutes.
    authority: Legal research convention
