id: communications-clear-writing
areaId: communications
title: Clear sentences and paragraphs
order: 5
isPremium: true
keyRules:
  - Prefer the active voice, and put the action in a verb instead of a noun.
  - Place each modifier next to the word that it describes.
  - Give the items of a list the same grammatical form.
  - Cut words that add nothing, and use one term for one thing throughout a document.
  - Build each paragraph around one point, state it early and connect it to the next.
items:
  - id: communications-clear-writing-passive-voice
    kind: term
    prompt: Passive voice
    answer: The construction in which the subject receives the action instead of performing it.
    explanation: '"The deadline was missed" uses it and hides who missed the deadline.'
    authority: Standard English usage
  - id: communications-clear-writing-nominalization
    kind: term
    prompt: Nominalization
    answer: A verb turned into a noun, such as "determination" for "determine."
    explanation: Turning it back into a verb usually shortens the sentence.
    authority: Standard English usage
  - id: communications-clear-writing-dangling-modifier
    kind: term
    prompt: Dangling modifier
    answer: A descriptive phrase whose intended subject appears nowhere in the sentence.
    explanation: '"After reading the file, the answer was obvious" never says who did the reading.'
    authority: Standard English usage
  - id: communications-clear-writing-misplaced-modifier
    kind: term
    prompt: Misplaced modifier
    answer: >-
      A descriptive phrase that sits too far from the word it describes and seems to attach to
      another.
    explanation: Moving the phrase is enough to repair it.
    authority: Standard English usage
  - id: communications-clear-writing-parallelism
    kind: term
    prompt: Parallel structure
    answer: The use of the same grammatical form for matching ideas.
    explanation: It lets the reader see at once which items belong together.
    authority: Standard English usage
  - id: communications-clear-writing-fragment
    kind: term
    prompt: Sentence fragment
    answer: A group of words punctuated as a complete thought but lacking an independent clause.
    explanation: It is often repaired by joining it to the sentence before or after.
    authority: Standard English usage
  - id: communications-clear-writing-run-on
    kind: term
    prompt: Fused sentence
    answer: Two independent clauses run together with no punctuation or conjunction.
    explanation: The error is one of structure, so even a short sentence can have it.
    authority: Standard English usage
  - id: communications-clear-writing-topic-sentence
    kind: term
    prompt: Topic sentence
    answer: The statement of a paragraph's main point.
    explanation: Legal readers expect to find it first.
    authority: Standard English usage
  - id: communications-clear-writing-legalese
    kind: term
    prompt: Legalese
    answer: >-
      Needlessly archaic or inflated lawyers' language, such as "heretofore" and "aforesaid."
    explanation: It can be replaced by ordinary words with no loss of meaning.
    authority: Plain-language writing practice
  - id: communications-clear-writing-term-of-art
    kind: term
    prompt: Term of art
    answer: A word or phrase with a precise, settled meaning in a field.
    explanation: '"Hearsay" is one, so it should be kept and explained instead of replaced.'
    authority: Plain-language writing practice
  - id: communications-clear-writing-passive-error
    kind: tf
    prompt: The passive voice is a grammatical error in legal writing.
    answer: false
    explanation: >-
      The passive is grammatical and is useful when the actor is unknown or unimportant. The active
      voice is simply the better default.
    authority: Standard English usage
  - id: communications-clear-writing-ending-preposition
    kind: tf
    prompt: A sentence may correctly end with a preposition.
    answer: true
    explanation: >-
      No rule of English grammar forbids it. A writer may move the preposition for formality but
      need not twist a sentence to do so.
    authority: Standard English usage
  - id: communications-clear-writing-intensifiers
    kind: tf
    prompt: >-
      Adding "clearly" and "obviously" is a reliable way to make an argument more persuasive.
    answer: false
    explanation: >-
      Intensifiers assert what the writer has not shown and often make readers suspicious. Specific
      facts and authority persuade.
    authority: Plain-language writing practice
  - id: communications-clear-writing-large-first
    kind: tf
    prompt: >-
      It is more efficient to revise a draft's organization before correcting its commas and spelling.
    answer: true
    explanation: >-
      Reorganizing adds, cuts and rewrites sentences, so early polishing is wasted. Proofreading
      comes last.
    authority: Plain-language writing practice
  - id: communications-clear-writing-opening-because
    kind: tf
    prompt: A complete, correct sentence may begin with "Because."
    answer: true
    explanation: >-
      "Because the notice was late, the claim failed" is correct. The word creates a fragment
      only when no independent clause follows.
    authority: Standard English usage
  - id: communications-clear-writing-identify-voice
    kind: mcq
    prompt: Which sentence is in the active voice?
    options:
      - The clerk had already entered the judgment on the docket.
      - The judgment has been entered.
      - The judgment was entered by the clerk.
      - The judgment will be entered tomorrow.
    answer: The clerk had already entered the judgment on the docket.
    explanation: >-
      In the active voice the subject performs the action, as the clerk does here. A helping verb
      such as "had" does not make a sentence passive.
    authority: Standard English usage
  - id: communications-clear-writing-opening-phrase
    kind: mcq
    prompt: Which sentence is written correctly?
    options:
      - After reviewing the contract, there were two errors in it.
      - After reviewing the contract, the errors became obvious to the paralegal.
      - After reviewing the contract, the paralegal found two errors.
      - After reviewing the contract, two errors were found.
    answer: After reviewing the contract, the paralegal found two errors.
    explanation: >-
      An opening phrase attaches to the subject that follows it, so that subject must be the one
      who reviewed. Errors cannot review a contract.
    authority: Standard English usage
  - id: communications-clear-writing-matching-list
    kind: mcq
    prompt: Which sentence has parallel structure?
    options:
      - She drafts pleadings, interviews clients, and file organization.
      - Her duties are drafting pleadings, client interviews, and to organize files.
      - Her duties are drafting pleadings, interviewing clients, and organizing files.
      - Her duties are to draft pleadings, interviewing clients, and files.
    answer: Her duties are drafting pleadings, interviewing clients, and organizing files.
    explanation: >-
      All three items take the same -ing form followed by an object. Mixing gerunds, nouns and
      infinitives breaks the pattern.
    authority: Standard English usage
  - id: communications-clear-writing-only-placement
    kind: mcq
    prompt: >-
      A writer means that the tenant, and no one else, signed the lease. Which sentence says so?
    options:
      - The tenant only signed the lease.
      - Only the tenant signed the lease.
      - The tenant signed only the lease.
      - The tenant signed the only lease.
    answer: Only the tenant signed the lease.
    explanation: >-
      "Only" limits the words right after it. Placed before "the lease," it says that the tenant
      signed nothing else.
    authority: Standard English usage
  - id: communications-clear-writing-concise
    kind: mcq
    prompt: >-
      Which is the best revision of "Due to the fact that the witness was ill, the court made
      a decision to postpone the trial"?
    options:
      - The witness being ill, a postponement decision was made.
      - In light of the fact that the witness was ill, the court postponed the trial.
      - The court postponed the trial.
      - Because the witness was ill, the court postponed the trial.
    answer: Because the witness was ill, the court postponed the trial.
    explanation: >-
      The revision replaces a wordy phrase with "because" and puts the action in the verb. The
      shortest version is not the best, since it drops the reason.
    authority: Plain-language writing practice
  - id: communications-clear-writing-complete-sentence
    kind: mcq
    prompt: Which is a complete sentence?
    options:
      - Which the defendant objected to at trial.
      - The defendant objected.
      - Although the defendant objected.
      - The defendant objecting to the exhibit.
    answer: The defendant objected.
    explanation: >-
      It has a subject and a finite verb and can stand alone. Adding "although" makes the same
      words dependent on a clause that is missing.
    authority: Standard English usage
  - id: communications-clear-writing-redundancy
    kind: mcq
    prompt: Which phrase contains no redundancy?
    options:
      - Written notice
      - Advance planning
      - Final outcome
      - Past history
    answer: Written notice
    explanation: >-
      Notice can be oral, so "written" adds information. Planning is always in advance, an outcome
      is final, and history is past.
    authority: Standard English usage
  - id: communications-clear-writing-consistent-terms
    kind: mcq
    prompt: >-
      A draft lease calls the same property "the Premises," "the Unit" and "the Apartment." What
      should the editor do?
    options:
      - Keep all three so that the lease is less repetitive
      - Use a different term in each section
      - Choose one term and use it every time
      - Add "said" before each of the terms
    answer: Choose one term and use it every time
    explanation: >-
      Readers of legal documents assume that different words mean different things. Variety that
      suits an essay invites a dispute in a lease.
    authority: Plain-language writing practice
  - id: communications-clear-writing-transition
    kind: mcq
    prompt: >-
      Which word best completes the passage? "The tenant paid every installment on time. ___,
      the landlord sued for unpaid rent."
    options:
      - Nevertheless
      - Similarly
      - For example
      - Consequently
    answer: Nevertheless
    explanation: >-
      The second sentence runs against what the first leads a reader to expect, so it needs a
      word of contrast. "Consequently" would say that paying caused the suit.
    authority: Standard English usage
  - id: communications-clear-writing-stray-phrase
    kind: mcq
    prompt: >-
      A writer means that the officer had the flashlight. Which sentence says so without ambiguity?
    options:
      - The officer found the suspect with a flashlight.
      - The officer found the suspect using a flashlight.
      - Using a flashlight, the officer found the suspect.
      - The suspect was found holding a flashlight by the officer.
    answer: Using a flashlight, the officer found the suspect.
    explanation: >-
      Placing the phrase next to "the officer" leaves one reading. At the end of the sentence
      it can describe the suspect.
    authority: Standard English usage
  - id: communications-clear-writing-negatives
    kind: mcq
    prompt: >-
      Which is the clearest accurate revision of "A claim will not be considered unless it is
      not late"?
    options:
      - No claim that is not untimely will be considered.
      - A claim will be considered only if it is timely.
      - A late claim will be considered.
      - A claim that is not late will not go unconsidered.
    answer: A claim will be considered only if it is timely.
    explanation: >-
      Stating the condition positively keeps the meaning and spares the reader from canceling
      negatives. The versions that keep several negatives are harder to read and change the rule.
    authority: Plain-language writing practice
  - id: communications-clear-writing-obligation
    kind: mcq
    prompt: >-
      A contract should require the buyer to pay by June 1. Which wording does that most clearly?
    options:
      - The buyer must pay by June 1.
      - The buyer should pay by June 1.
      - The buyer may pay by June 1.
      - Payment is expected by June 1.
    answer: The buyer must pay by June 1.
    explanation: >-
      "Must" states a duty and the sentence names who has it. "Should" reads as advice, and "may"
      grants permission.
    authority: Plain-language writing practice
  - id: communications-clear-writing-correlative
    kind: mcq
    prompt: Which sentence is correctly balanced?
    options:
      - Either the firm will settle the case or try it.
      - The firm either will settle the case or try it.
      - The firm will either settle the case or try it.
      - The firm will either settle the case or it will try it.
    answer: The firm will either settle the case or try it.
    explanation: >-
      The words after "either" and the words after "or" must have the same form. Here each is
      a verb with its object.
    authority: Standard English usage
  - id: communications-clear-writing-comparison
    kind: mcq
    prompt: Which sentence makes a logical comparison?
    options:
      - Our expert's fee is more lower than theirs.
      - Our expert is lower than their expert's fee.
      - Our expert's fee is lower than that of the defendant's expert.
      - Our expert's fee is lower than the defendant's expert.
    answer: Our expert's fee is lower than that of the defendant's expert.
    explanation: >-
      A fee must be compared with a fee, and "that of" supplies the second one. Without it, the
      sentence compares a fee with a person.
    authority: Standard English usage
  - id: communications-clear-writing-neutral-language
    kind: mcq
    prompt: >-
      Which revision of "Each juror must bring his summons" is gender-neutral and grammatical?
    options:
      - All jurors must bring his or her summons.
      - All jurors must bring their summonses.
      - Each juror must bring its summons.
      - Each juror must bring her summons.
    answer: All jurors must bring their summonses.
    explanation: >-
      Making both the noun and the pronoun plural avoids gender and keeps agreement. "His or her"
      is singular and does not match "all jurors."
    authority: Standard English usage
  - id: communications-clear-writing-buried-verb
    kind: mcq
    prompt: Which sentence expresses its action in a strong verb instead of a noun?
    options:
      - The agency made an inquiry into the complaint.
      - The agency conducted an investigation of the complaint.
      - The agency investigated the complaint.
      - There was an agency review of the complaint.
    answer: The agency investigated the complaint.
    explanation: >-
      "Investigated" carries the action itself. "Conducted an investigation" moves the action
      into a noun and props it up with an empty verb.
    authority: Plain-language writing practice
