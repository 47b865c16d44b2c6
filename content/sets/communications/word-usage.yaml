id: communications-word-usage
areaId: communications
title: Word choice, spelling and vocabulary
order: 4
isPremium: true
keyRules:
  - >-
    "Affect" is usually a verb meaning to influence, and "effect" is usually a noun meaning a
    result.
  - Use "fewer" for things that are counted and "less" for things that are measured.
  - A speaker implies, and a listener infers.
  - Possessive pronouns such as "its," "whose" and "your" have no apostrophe.
  - >-
    A spelling checker misses a real word used wrongly, so check sound-alike pairs such as "principal"
    and "principle" yourself.
items:
  - id: communications-word-usage-homophone
    kind: term
    prompt: Homophone
    answer: A word that sounds like another but differs in meaning and often in spelling.
    explanation: '"Cite," "site" and "sight" are a set that spelling checkers do not catch.'
    authority: Standard English usage
  - id: communications-word-usage-connotation
    kind: term
    prompt: Connotation
    answer: The feeling or association that a word carries beyond its literal meaning.
    explanation: '"Smashed" and "bumped" can describe one collision and leave different impressions.'
    authority: Standard English usage
  - id: communications-word-usage-ambiguous
    kind: term
    prompt: Ambiguous
    answer: Open to two or more distinct meanings.
    explanation: '"Bimonthly" is an example, since it can mean twice a month or every two months.'
    authority: Standard English usage
  - id: communications-word-usage-verbatim
    kind: term
    prompt: Verbatim
    answer: In exactly the same words.
    explanation: A court reporter's transcript is this kind of record, while a summary is not.
    authority: Standard English usage
  - id: communications-word-usage-tacit
    kind: term
    prompt: Tacit
    answer: Understood without being stated.
    explanation: >-
      A party who watches work proceed without objecting may be said to give this kind of approval.
    authority: Standard English usage
  - id: communications-word-usage-egregious
    kind: term
    prompt: Egregious
    answer: Conspicuously and shockingly bad.
    explanation: The word loses force when it is applied to ordinary mistakes.
    authority: Standard English usage
  - id: communications-word-usage-cursory
    kind: term
    prompt: Cursory
    answer: Done quickly and with little attention to detail.
    explanation: A review of this kind is the opposite of a thorough one.
    authority: Standard English usage
  - id: communications-word-usage-specious
    kind: term
    prompt: Specious
    answer: Seeming sound at first but actually wrong.
    explanation: The word usually describes an argument, not a person.
    authority: Standard English usage
  - id: communications-word-usage-inter-alia
    kind: term
    prompt: Inter alia
    answer: Among other things.
    explanation: The English phrase is clearer in a letter to a client.
    authority: Standard English usage
  - id: communications-word-usage-bona-fide
    kind: term
    prompt: Bona fide
    answer: Genuine, or made in good faith.
    explanation: An offer of this kind is one that the maker honestly intends to carry out.
    authority: Standard English usage
  - id: communications-word-usage-judgment-spelling
    kind: tf
    prompt: >-
      In American legal writing, the word for a court's final decision is spelled "judgement."
    answer: false
    explanation: American legal usage drops the middle e. The standard spelling is "judgment."
    authority: Standard English usage
  - id: communications-word-usage-irregardless
    kind: tf
    prompt: '"Irregardless" is an accepted formal synonym for "regardless."'
    answer: false
    explanation: >-
      The word is nonstandard because its prefix and suffix both negate. Write "regardless" or
      "irrespective."
    authority: Standard English usage
  - id: communications-word-usage-criteria
    kind: tf
    prompt: '"Criteria" is plural, so one standard is a "criterion."'
    answer: true
    explanation: The word keeps its Greek plural. Write "this criterion is" and "these criteria
      are."
    authority: Standard English usage
  - id: communications-word-usage-could-of
    kind: tf
    prompt: '"The driver could of stopped" is a correct way to write "could''ve stopped."'
    answer: false
    explanation: >-
      The contraction stands for "could have." "Could of" is a misspelling based on its sound.
    authority: Standard English usage
  - id: communications-word-usage-statute
    kind: tf
    prompt: A "statute" is an enacted law, while "stature" means height or standing.
    answer: true
    explanation: >-
      The two differ by one letter, as does "statue." A spelling checker accepts all three.
    authority: Standard English usage
  - id: communications-word-usage-influence-result
    kind: mcq
    prompt: >-
      Which words complete the sentence? "The ruling will not ___ the trial date, but its ___
      on settlement may be large."
    options:
      - affect; effect
      - effect; effect
      - effect; affect
      - affect; affect
    answer: affect; effect
    explanation: >-
      The first blank needs the verb meaning to influence, and the second needs the noun meaning
      a result. As a verb, "effect" means to bring about.
    authority: Standard English usage
  - id: communications-word-usage-main-rule
    kind: mcq
    prompt: Which words complete the sentence? "The ___ reason for the suit is a matter of ___."
    options:
      - principle; principle
      - principal; principal
      - principle; principal
      - principal; principle
    answer: principal; principle
    explanation: >-
      "Principal" means main, and also names a loan balance or the person an agent serves. "Principle"
      is only a noun and means a rule or belief.
    authority: Standard English usage
  - id: communications-word-usage-count-measure
    kind: mcq
    prompt: Which sentence is correct in formal writing?
    options:
      - We received less complaints and spent less time on them.
      - We received a smaller amount of complaints this year.
      - We received fewer complaints and spent fewer time on them.
      - We received fewer complaints and spent less time on them.
    answer: We received fewer complaints and spent less time on them.
    explanation: >-
      Complaints are counted, so they take "fewer" or "number." Time is measured, so it takes
      "less" or "amount."
    authority: Standard English usage
  - id: communications-word-usage-hint-conclude
    kind: mcq
    prompt: >-
      Which words complete the sentence? "The witness seemed to ___ that the brakes were bad,
      and the jury may ___ that the owner knew."
    options:
      - infer; infer
      - imply; infer
      - imply; imply
      - infer; imply
    answer: imply; infer
    explanation: >-
      To imply is to suggest, which a speaker does. To infer is to draw a conclusion, which the
      jury does.
    authority: Standard English usage
  - id: communications-word-usage-lawyer-body
    kind: mcq
    prompt: >-
      Which words complete the sentence? "The city ___ asked outside ___ to ___ it on the contract."
    options:
      - council; counsel; advice
      - council; council; advice
      - counsel; council; advise
      - council; counsel; advise
    answer: council; counsel; advise
    explanation: >-
      A council is a governing body, and counsel is a lawyer. "Advise" is the verb, while "advice"
      is the noun.
    authority: Standard English usage
  - id: communications-word-usage-latin-abbreviations
    kind: mcq
    prompt: >-
      A paralegal wants to give two examples from a longer list of acceptable identification.
      Which abbreviation should introduce them?
    options:
      - et al.
      - e.g.
      - i.e.
      - viz.
    answer: e.g.
    explanation: >-
      "E.g." means "for example." "I.e." means "that is" and would tell the reader that only those
      two forms are acceptable.
    authority: Standard English usage
  - id: communications-word-usage-neutral
    kind: mcq
    prompt: Which word describes an arbitrator who has no stake in the outcome?
    options:
      - Dissenting
      - Uninterested
      - Indisposed
      - Disinterested
    answer: Disinterested
    explanation: >-
      In careful usage, "disinterested" means impartial. "Uninterested" means bored or unconcerned.
    authority: Standard English usage
  - id: communications-word-usage-draw-out
    kind: mcq
    prompt: >-
      Which words complete the sentence? "Counsel tried to ___ testimony about the ___ payments."
    options:
      - elicit; illicit
      - illicit; illicit
      - illicit; elicit
      - elicit; elicit
    answer: elicit; illicit
    explanation: '"Elicit" is a verb meaning to draw out. "Illicit" is an adjective meaning unlawful.'
    authority: Standard English usage
  - id: communications-word-usage-spelling-one
    kind: mcq
    prompt: Which word is spelled correctly?
    options:
      - Seperate
      - Supersede
      - Priviledge
      - Occurence
    answer: Supersede
    explanation: >-
      "Supersede" is the one common word that ends in -sede. The others should be "privilege,"
      "occurrence" and "separate."
    authority: Standard English usage
  - id: communications-word-usage-spelling-two
    kind: mcq
    prompt: Which word is misspelled?
    options:
      - Admissible
      - Questionnaire
      - Subpoena
      - Liason
    answer: Liason
    explanation: >-
      The correct spelling is "liaison," with an i on each side of the a. "Admissible" looks doubtful
      to many writers but does end in -ible.
    authority: Standard English usage
  - id: communications-word-usage-contractions
    kind: mcq
    prompt: Which sentence is correct?
    options:
      - Its unclear whose signature is on the note.
      - It's unclear whose signature is on the note.
      - Its unclear who's signature is on the note.
      - It's unclear who's signature is on the note.
    answer: It's unclear whose signature is on the note.
    explanation: >-
      "It's" means "it is," and "whose" is the possessive. "Who's" means "who is," which makes
      no sense before "signature."
    authority: Standard English usage
  - id: communications-word-usage-recline-place
    kind: mcq
    prompt: >-
      Which words complete the sentence? "Yesterday the clerk ___ the file on the desk, and it
      has ___ there ever since."
    options:
      - laid; laid
      - laid; lain
      - lay; laid
      - lain; lay
    answer: laid; lain
    explanation: >-
      "Lay," meaning to put, takes an object and has the past tense "laid." "Lie," meaning to
      rest, takes no object and has the participle "lain."
    authority: Standard English usage
  - id: communications-word-usage-defy
    kind: mcq
    prompt: >-
      Which word completes the sentence? "The defendant continued to ___ the court's order by
      ignoring every deadline."
    options:
      - flout
      - founder
      - flounder
      - flaunt
    answer: flout
    explanation: To flout is to disregard openly. To flaunt is to show off.
    authority: Standard English usage
  - id: communications-word-usage-about-to-happen
    kind: mcq
    prompt: Which words complete the sentence? "An ___ engineer warned that a collapse was ___."
    options:
      - eminent; imminent
      - eminent; immanent
      - immanent; eminent
      - imminent; eminent
    answer: eminent; imminent
    explanation: >-
      "Eminent" means distinguished, and "imminent" means about to happen. "Immanent" means inherent
      and rarely belongs in legal writing.
    authority: Standard English usage
  - id: communications-word-usage-forbid
    kind: mcq
    prompt: >-
      A statute makes it unlawful to sell a product. Which sentence describes the statute correctly?
    options:
      - It proscribes the sale.
      - It presumes the sale.
      - It precedes the sale.
      - It prescribes the sale.
    answer: It proscribes the sale.
    explanation: >-
      To proscribe is to forbid. To prescribe is to direct or lay down as a rule, which is nearly
      the opposite.
    authority: Standard English usage
  - id: communications-word-usage-spoken
    kind: mcq
    prompt: >-
      A paralegal must make clear that an agreement was spoken and never written down. Which phrase
      is the most precise?
    options:
      - An oral agreement
      - An aural agreement
      - A verbal agreement
      - A literal agreement
    answer: An oral agreement
    explanation: >-
      "Oral" means spoken. "Verbal" can mean expressed in words of any kind, so it may include
      a writing.
    authority: Standard English usage
