id: legal-research-secondary-sources
areaId: legal-research
title: Secondary sources
order: 5
isPremium: true
keyRules:
  - >-
    Use secondary sources to learn an unfamiliar field, gather search terms and find primary authority.
  - >-
    Encyclopedias give breadth, treatises give depth, and A.L.R. annotations survey the cases
    on one narrow issue.
  - >-
    Restatements and leading treatises carry the most persuasive weight among secondary sources.
  - >-
    Practice guides, form books and pattern instructions must be adapted to the facts and checked
    against current local law.
  - >-
    Read and update the primary authority that a secondary source cites before relying on it.
items:
  - id: legal-research-secondary-sources-encyclopedia
    kind: term
    prompt: Legal encyclopedia
    answer: >-
      A multivolume set giving general summaries of the whole of the law under alphabetical topics.
    explanation: It describes the rules without much analysis or criticism.
    authority: Legal research convention
  - id: legal-research-secondary-sources-treatise
    kind: term
    prompt: Treatise
    answer: >-
      An expert's comprehensive, in-depth work on a single field of law, often in many volumes.
    explanation: Leading ones are known by their authors' names, such as Corbin on Contracts.
    authority: Legal research convention
  - id: legal-research-secondary-sources-hornbook
    kind: term
    prompt: Hornbook
    answer: >-
      A one-volume text written mainly for students that explains the basics of a legal subject.
    explanation: >-
      It explains doctrine directly, whereas a casebook reprints opinions for class discussion.
    authority: Legal research convention
  - id: legal-research-secondary-sources-restatement
    kind: term
    prompt: Restatement
    answer: >-
      An American Law Institute work that distills a field's case law into numbered rules with
      commentary.
    explanation: Separate series cover fields such as torts, contracts, agency and property.
    authority: American Law Institute
  - id: legal-research-secondary-sources-alr
    kind: term
    prompt: A.L.R. annotation
    answer: >-
      An article in a commercial series that collects cases nationwide on one narrow issue, sorted
      by outcome.
    explanation: The initials stand for American Law Reports.
    authority: Legal research convention
  - id: legal-research-secondary-sources-law-review
    kind: term
    prompt: Law review
    answer: A scholarly periodical, usually edited by students at a law school.
    explanation: Its heavily footnoted articles are a rich source of citations.
    authority: Legal research convention
  - id: legal-research-secondary-sources-form-book
    kind: term
    prompt: Form book
    answer: >-
      A collection of sample pleadings or transactional documents for use as drafting models.
    explanation: Annotated ones cite the law that supports each clause.
    authority: Legal research convention
  - id: legal-research-secondary-sources-pattern-instructions
    kind: term
    prompt: Pattern jury instructions
    answer: >-
      Standard statements of the law, prepared for judges to read to those who will decide the
      facts.
    explanation: They are also a quick way to identify what must be proved for a claim.
    authority: Legal research convention
  - id: legal-research-secondary-sources-black-letter
    kind: term
    prompt: Black-letter law
    answer: Basic legal principles that are well settled and generally accepted.
    explanation: The name comes from the bold type in which books set out such principles.
    authority: Legal research convention
  - id: legal-research-secondary-sources-pathfinder
    kind: term
    prompt: Pathfinder
    answer: A librarian's guide that lists the best sources and search strategies for a topic.
    explanation: Many law libraries post them free online under the name research guides.
    authority: Legal research convention
  - id: legal-research-secondary-sources-encyclopedia-footnotes
    kind: tf
    prompt: >-
      A national legal encyclopedia's footnotes can be relied on to cite the controlling case
      in each state.
    answer: false
    explanation: >-
      The footnotes give selected examples from various jurisdictions. The client's state may
      be missing or may follow a different rule.
    authority: Legal research convention
  - id: legal-research-secondary-sources-use-in-briefs
    kind: tf
    prompt: Court briefs may cite secondary sources.
    answer: true
    explanation: >-
      A respected secondary source can support an argument, particularly where primary authority
      is lacking or unclear. It should not take the place of available controlling law.
    authority: Legal research convention
  - id: legal-research-secondary-sources-restatement-minority
    kind: tf
    prompt: A Restatement sometimes adopts a rule that only a minority of states follow.
    answer: true
    explanation: >-
      The drafters may choose the rule that they consider sounder. A researcher must therefore
      check whether the governing state agrees.
    authority: American Law Institute
  - id: legal-research-secondary-sources-new-restatement
    kind: tf
    prompt: >-
      When a new Restatement is issued, it automatically replaces the earlier version in states
      whose courts adopted the earlier one.
    answer: false
    explanation: >-
      The earlier rule remains the state's law until its courts or legislature change it. Many
      states still apply sections of older Restatements.
    authority: Doctrine of stare decisis
  - id: legal-research-secondary-sources-annotation-superseded
    kind: tf
    prompt: An A.L.R. annotation can be superseded by a later annotation on the same issue.
    answer: true
    explanation: >-
      The publisher replaces annotations when the law has changed substantially. The history table
      or an online notice shows whether that has happened.
    authority: Legal research convention
  - id: legal-research-secondary-sources-unfamiliar-field
    kind: mcq
    prompt: >-
      A paralegal is assigned a question about easements, a subject that she has never studied.
      What is the most efficient first step?
    options:
      - Read the newest appellate opinion
      - Search all cases for the word "easement"
      - Run a citator report
      - Read an overview in an encyclopedia or introductory text
    answer: Read an overview in an encyclopedia or introductory text
    explanation: >-
      An overview supplies the vocabulary, the framework and leading citations. A bare keyword
      search returns more cases than a newcomer can evaluate.
    authority: Legal research convention
  - id: legal-research-secondary-sources-cited-in-treatise
    kind: mcq
    prompt: >-
      A treatise describes a case that seems to decide the client's issue. What should the paralegal
      do before citing the case in a memo?
    options:
      - Confirm the author's credentials
      - Copy the treatise's description
      - Find a second treatise that agrees
      - Read the opinion and confirm that it is still good law
    answer: Read the opinion and confirm that it is still good law
    explanation: >-
      A description may be incomplete or out of date, so the case itself must be read and updated.
      A second treatise is still secondhand.
    authority: Legal research convention
  - id: legal-research-secondary-sources-change-the-law
    kind: mcq
    prompt: >-
      An attorney plans to urge a state's highest court to adopt a new rule on an emerging technology.
      Which source is most likely to offer policy arguments?
    options:
      - A form book
      - A state digest
      - A recent law review article on the subject
      - A legal encyclopedia
    answer: A recent law review article on the subject
    explanation: >-
      Scholarly articles criticize existing law and propose changes. Encyclopedias only describe
      rules that are already established.
    authority: Legal research convention
  - id: legal-research-secondary-sources-adapting-sample
    kind: mcq
    prompt: A paralegal finds a sample complaint in a national form book. How should it be used?
    options:
      - As a model to adapt to the facts and local law for attorney review
      - As a court-approved filing
      - As written, changing only the names
      - As authority that the claim is valid
    answer: As a model to adapt to the facts and local law for attorney review
    explanation: >-
      A form is a starting point and may not match local pleading rules or the client's facts.
      Changing only the names risks omitting required allegations.
    authority: Legal research convention
  - id: legal-research-secondary-sources-national-encyclopedias
    kind: mcq
    prompt: Which pair names the two national legal encyclopedias?
    options:
      - U.S.C.A. and U.S.C.S.
      - A.L.R. and A.L.R. Federal
      - Am. Jur. 2d and C.J.S.
      - Shepard's and KeyCite
    answer: Am. Jur. 2d and C.J.S.
    explanation: >-
      American Jurisprudence and Corpus Juris Secundum each cover American law by topic. American
      Law Reports treats selected narrow issues rather than the whole of the law.
    authority: Legal research convention
  - id: legal-research-secondary-sources-most-persuasive
    kind: mcq
    prompt: >-
      With no primary authority on a common-law contract issue, which source is a court likely
      to find most persuasive?
    options:
      - A continuing education handout
      - A student's law review note
      - A Restatement
      - A national legal encyclopedia
    answer: A Restatement
    explanation: >-
      Restatements are drafted and approved by judges, scholars and practitioners, and courts
      often adopt them. Encyclopedias are useful background but carry little weight.
    authority: Legal research convention
  - id: legal-research-secondary-sources-latin-phrase
    kind: mcq
    prompt: >-
      A paralegal meets the phrase "cy pres" in a will file and needs its meaning quickly. Which
      source is designed for that?
    options:
      - An online case citator
      - A law dictionary
      - A citation manual
      - A lawyer directory
    answer: A law dictionary
    explanation: >-
      Black's Law Dictionary defines legal words and phrases. A citation manual governs form and
      does not define legal concepts.
    authority: Legal research convention
  - id: legal-research-secondary-sources-local-counsel
    kind: mcq
    prompt: >-
      A firm needs background on lawyers in another city who could serve as local counsel. Which
      kind of source is designed for that?
    options:
      - A directory
      - A looseleaf service
      - A case citator
      - A regional digest
    answer: A directory
    explanation: >-
      Legal directories such as Martindale-Hubbell list lawyers by place and practice area. A
      digest indexes cases by subject.
    authority: Legal research convention
  - id: legal-research-secondary-sources-nationwide-narrow-issue
    kind: mcq
    prompt: >-
      An attorney wants to see how courts across the country have ruled on a landlord's liability
      for a tenant's dog. Which source is most likely to have collected those cases?
    options:
      - A legal thesaurus
      - American Law Reports
      - A state practice guide
      - The Federal Register
    answer: American Law Reports
    explanation: >-
      A.L.R. annotations gather decisions from all jurisdictions on narrow, fact-specific questions.
      A state practice guide concentrates on one state.
    authority: Legal research convention
  - id: legal-research-secondary-sources-how-to-file
    kind: mcq
    prompt: >-
      A paralegal needs step-by-step checklists for opening a probate estate in her state. Which
      source fits best?
    options:
      - A law school casebook
      - The Restatement of Property
      - A state practice manual
      - A national law review symposium issue
    answer: A state practice manual
    explanation: >-
      Practice manuals and continuing education books give local procedures, checklists and forms.
      A Restatement states general doctrine without filing steps.
    authority: Legal research convention
  - id: legal-research-secondary-sources-hypothetical-examples
    kind: mcq
    prompt: >-
      A paralegal wants to see a Restatement rule applied to short hypothetical facts. Which part
      of the section does that?
    options:
      - The title page
      - The reporter's notes
      - The black-letter statement
      - The illustrations
    answer: The illustrations
    explanation: >-
      Illustrations within the comments show how the rule operates. Reporter's notes discuss the
      authorities behind it.
    authority: American Law Institute
  - id: legal-research-secondary-sources-find-articles
    kind: mcq
    prompt: Which tool is designed for finding law journal articles by subject or author?
    options:
      - Words and Phrases
      - Decennial Digest
      - Index to Legal Periodicals
      - West's Federal Practice Digest
    answer: Index to Legal Periodicals
    explanation: >-
      A periodical index catalogs articles by subject and author. A digest indexes court decisions.
    authority: Legal research convention
  - id: legal-research-secondary-sources-student-piece
    kind: mcq
    prompt: A law review piece is labeled "Note." What does that usually tell the researcher?
    options:
      - A judge wrote it
      - It has been withdrawn by the editors
      - It states the school's official view
      - A student wrote it
    answer: A student wrote it
    explanation: >-
      Notes and comments are customarily student work and carry less weight than articles by established
      scholars. Their footnotes can still be useful.
    authority: Legal research convention
  - id: legal-research-secondary-sources-drafters-comments
    kind: mcq
    prompt: >-
      A state has enacted a section of the Uniform Commercial Code, and its meaning is unclear.
      Which source gives the drafters' own explanation?
    options:
      - The Congressional Record
      - The Federal Register
      - The Official Comments
      - The Restatement's comments
    answer: The Official Comments
    explanation: >-
      The Official Comments explain each section, and courts find them highly persuasive. The
      UCC is state law, so Congress's debates do not address it.
    authority: Uniform Commercial Code, Official Comments
  - id: legal-research-secondary-sources-case-value
    kind: mcq
    prompt: >-
      An attorney wants to know what juries in the area have awarded for similar knee injuries.
      Which source fits best?
    options:
      - The annotations to the state's civil procedure code
      - A hornbook on torts
      - A regional reporter
      - A verdict and settlement reporter
    answer: A verdict and settlement reporter
    explanation: >-
      Verdict reporters summarize trial results by injury and location. Regional reporters print
      appellate opinions and miss most verdicts.
    authority: Legal research convention
  - id: legal-research-secondary-sources-treatise-match
    kind: mcq
    prompt: >-
      A paralegal is researching a difficult Chapter 11 question. Which treatise is devoted to
      that field?
    options:
      - Williston
      - Collier
      - Wigmore
      - Nimmer
    answer: Collier
    explanation: >-
      Collier on Bankruptcy is the standard treatise in the field. Williston covers contracts,
      Wigmore covers evidence and Nimmer covers copyright.
    authority: Legal research convention
