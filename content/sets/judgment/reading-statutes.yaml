id: judgment-reading-statutes
areaId: judgment
title: Reading and interpreting statutes
order: 3
isPremium: true
keyRules:
  - >-
    Start with the text, and check its definitions, exceptions, cross-references and effective
    date.
  - An undefined word takes its ordinary meaning, read in the context of the whole act.
  - >-
    "Shall" and "must" ordinarily command, "may" permits, "and" joins requirements and "or" offers
    alternatives.
  - Canons of construction are guides to meaning and yield to clear text.
  - >-
    When statutes conflict, courts try to harmonize them and otherwise prefer the specific to
    the general.
items:
  - id: judgment-reading-statutes-plain-meaning
    kind: term
    prompt: Plain meaning rule
    answer: >-
      The principle that clear statutory words are applied as written, without outside aids.
    explanation: Courts depart from it mainly to avoid an absurd result.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-ejusdem-generis
    kind: term
    prompt: Ejusdem generis
    answer: >-
      The canon that limits a catchall phrase to things like the specific items listed before
      it.
    explanation: The Latin means "of the same kind."
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-expressio-unius
    kind: term
    prompt: Expressio unius
    answer: The canon that naming certain things implies the exclusion of others.
    explanation: It is strongest when a list appears to be complete.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-noscitur
    kind: term
    prompt: Noscitur a sociis
    answer: The canon that an unclear word takes its sense from the words around it.
    explanation: The Latin means "it is known by its companions."
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-in-pari-materia
    kind: term
    prompt: In pari materia
    answer: The canon that separate statutes on the same subject are read together.
    explanation: It lets one act shed light on a term used in a related one.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-lenity
    kind: term
    prompt: Rule of lenity
    answer: >-
      The principle that unresolved ambiguity in a criminal law is settled in the defendant's
      favor.
    explanation: It applies only after the other tools of interpretation fail.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-surplusage
    kind: term
    prompt: Rule against surplusage
    answer: The canon that a text should be read so that each of its words has some effect.
    explanation: A reading that makes a clause pointless is disfavored.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-proviso
    kind: term
    prompt: Proviso
    answer: A clause that places a condition or limit on the language just before it.
    explanation: It usually begins with the words "provided that."
    authority: Standard legislative drafting
  - id: judgment-reading-statutes-grandfather-clause
    kind: term
    prompt: Grandfather clause
    answer: A provision that exempts existing people or activities from a new requirement.
    explanation: It might let current license holders skip a new exam.
    authority: Standard legislative drafting
  - id: judgment-reading-statutes-purposivism
    kind: term
    prompt: Purposivism
    answer: The approach that reads a statute to advance the goal that the legislature sought.
    explanation: Textualism, its main rival, centers on the enacted words' ordinary meaning.
    authority: Theories of statutory interpretation
  - id: judgment-reading-statutes-heading-controls
    kind: tf
    prompt: A section's heading controls when it conflicts with the section's clear text.
    answer: false
    explanation: A heading can help to resolve doubt. It cannot override the operative words.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-singular-plural
    kind: tf
    prompt: In a federal statute, a singular noun ordinarily covers the plural too.
    answer: true
    explanation: >-
      The Dictionary Act sets this default. It gives way when the context indicates otherwise.
    authority: 1 U.S.C. § 1
  - id: judgment-reading-statutes-past-conduct
    kind: tf
    prompt: >-
      A new statute that creates liability is presumed to reach conduct that occurred before its
      enactment.
    answer: false
    explanation: >-
      Statutes are presumed to operate prospectively. A legislature must speak clearly to impose
      new burdens on past conduct.
    authority: Landgraf v. USI Film Products, 511 U.S. 244 (1994)
  - id: judgment-reading-statutes-repeated-word
    kind: tf
    prompt: >-
      A word used in several sections of one act is presumed to mean the same thing in each.
    answer: true
    explanation: This is the presumption of consistent usage. Context can rebut it.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-implied-repeal
    kind: tf
    prompt: >-
      Courts readily find that a newer statute has silently repealed an older one on the same
      subject.
    answer: false
    explanation: >-
      Repeal by implication is disfavored. Courts give effect to both unless they cannot be reconciled.
    authority: Morton v. Mancari, 417 U.S. 535 (1974)
  - id: judgment-reading-statutes-defined-word
    kind: mcq
    prompt: >-
      An act defines "vehicle" as "a device propelled by a motor." A dictionary's definition covers
      bicycles. Does the act's ban on vehicles reach a pedal bicycle?
    options:
      - No, because the act's own definition controls
      - Yes, because ordinary meaning controls
      - No, because dictionaries may not be consulted
      - Yes, because the broader meaning is preferred
    answer: No, because the act's own definition controls
    explanation: >-
      A statutory definition displaces ordinary meaning. Dictionaries help when the legislature
      has left a word undefined.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-catchall-phrase
    kind: mcq
    prompt: >-
      A statute covers "cars, trucks, motorcycles, and other vehicles." Under ejusdem generis,
      which item is most likely covered?
    options:
      - An airplane
      - A canoe
      - A motor home
      - A child's pedal tricycle
    answer: A motor home
    explanation: >-
      The listed items are all motorized road vehicles, so the catchall is limited to that class.
      An airplane has a motor but is not of that kind.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-closed-list
    kind: mcq
    prompt: >-
      An ordinance says, "Residents may keep dogs, cats, and rabbits." A city argues that goats
      are therefore not allowed. Which canon is it using?
    options:
      - In pari materia
      - The rule of lenity
      - Ejusdem generis
      - Expressio unius
    answer: Expressio unius
    explanation: >-
      The city infers that what is left off the list is excluded. Ejusdem generis needs a catchall
      phrase, and this list has none.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-fees-and-costs
    kind: mcq
    prompt: >-
      A statute says that the court "shall award costs and may award attorney's fees" to a winning
      tenant. What is a winning tenant entitled to as of right?
    options:
      - Costs only
      - Neither costs nor fees
      - Fees only
      - Both costs and fees
    answer: Costs only
    explanation: >-
      "Shall" makes costs mandatory, while "may" leaves fees to the court's discretion. Using
      both words in one sentence confirms the difference.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-open-list
    kind: mcq
    prompt: >-
      A statute says that "'record' includes letters, memos, and reports." Could an email be a
      record?
    options:
      - No, because it is not on the list
      - No, unless the statute is amended
      - Yes, because "includes" ordinarily introduces examples
      - Yes, but only once it is printed
    answer: Yes, because "includes" ordinarily introduces examples
    explanation: >-
      "Includes" normally signals that a list is not exhaustive. A definition that says "means"
      is the kind that is closed.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-mixed-connectors
    kind: mcq
    prompt: >-
      A benefit goes to a person who "(1) is a resident and (2) is either over 65 or disabled."
      Who qualifies?
    options:
      - A disabled 40-year-old resident
      - A 60-year-old resident with no disability
      - A disabled 70-year-old nonresident
      - A 70-year-old nonresident with no disability
    answer: A disabled 40-year-old resident
    explanation: >-
      Residence is required, plus one of the two alternatives. Meeting both alternatives does
      not make up for being a nonresident.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-competing-periods
    kind: mcq
    prompt: >-
      One statute allows six years for contract suits. Another in the same state allows two years
      for suits on home repair contracts. Which governs a home repair contract claim?
    options:
      - Whichever one appears first in the code
      - The two-year statute, as the more specific
      - Whichever one the plaintiff chooses to plead
      - The six-year statute, as the more general
    answer: The two-year statute, as the more specific
    explanation: >-
      A specific provision controls over a general one. Applying the six-year period would leave
      the narrower statute with nothing to do.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-low-fence
    kind: mcq
    prompt: >-
      Section 4 requires a permit for any fence. Section 5 begins, "Notwithstanding section 4,"
      and allows fences under three feet without one. Does a two-foot fence need a permit?
    options:
      - No, because section 5 overrides section 4
      - Yes, because section 4 covers any fence
      - Yes, because section 5 is subject to section 4
      - No, because section 4 has been repealed
    answer: No, because section 5 overrides section 4
    explanation: >-
      "Notwithstanding" marks the provision that prevails in a conflict. "Subject to" would signal
      the reverse.
    authority: Standard legislative drafting
  - id: judgment-reading-statutes-boundary-number
    kind: mcq
    prompt: >-
      A law applies to employers with "more than 15 employees." Another applies to those with
      "15 or more employees." Which covers an employer with exactly 15?
    options:
      - Both laws
      - Only the "15 or more" law
      - Neither law
      - Only the "more than 15" law
    answer: Only the "15 or more" law
    explanation: >-
      "More than 15" begins at 16, while "15 or more" includes 15. Thresholds must be read literally.
    authority: Standard English usage
  - id: judgment-reading-statutes-literal-reading
    kind: mcq
    prompt: >-
      A law forbids "drawing blood in the streets." A court refuses to apply it to a surgeon who
      gives emergency aid on a sidewalk. Which principle is it using?
    options:
      - The rule against surplusage
      - The last antecedent rule
      - The absurdity doctrine
      - The presumption against retroactivity
    answer: The absurdity doctrine
    explanation: >-
      Courts avoid a literal reading that no reasonable legislature could have meant. The last
      antecedent rule concerns what a modifier attaches to.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-two-readings
    kind: mcq
    prompt: >-
      A statute can fairly be read in two ways, and one would raise serious First Amendment doubts.
      What will a court usually do?
    options:
      - Adopt the doubtful reading and then test it
      - Strike down the whole statute
      - Adopt the other reading
      - Ask the legislature to choose
    answer: Adopt the other reading
    explanation: >-
      Under the avoidance canon, a court prefers a fair reading that raises no constitutional
      problem. It does not strike down a law that can reasonably be saved.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-trailing-modifier
    kind: mcq
    prompt: >-
      A statute covers "teachers, nurses, and drivers who work at night." Under the last antecedent
      rule, whom does "who work at night" limit?
    options:
      - Drivers only
      - Teachers only
      - All three groups
      - Nurses and drivers
    answer: Drivers only
    explanation: >-
      The rule attaches a limiting phrase to the noun just before it. Reading it to cover the
      whole series takes a different canon or support from context.
    authority: Barnhart v. Thomas, 540 U.S. 20 (2003)
  - id: judgment-reading-statutes-omitted-word
    kind: mcq
    prompt: >-
      One subsection penalizes "knowingly" filing a false report. The next penalizes filing a
      late report and omits that word. What will a court most likely infer?
    options:
      - The second subsection is void for vagueness
      - The omission is a typing error to be corrected
      - The legislature left it out on purpose
      - The word carries over to every later subsection
    answer: The legislature left it out on purpose
    explanation: >-
      When a legislature uses a word in one place and omits it nearby, the difference is presumed
      deliberate. Courts do not lightly assume a drafting error.
    authority: Russello v. United States, 464 U.S. 16 (1983)
  - id: judgment-reading-statutes-borrowed-term
    kind: mcq
    prompt: >-
      A statute uses the word "fraud" without defining it. How will a court ordinarily read the
      word?
    options:
      - As covering any unfair conduct
      - As the enforcing agency prefers
      - According to its settled common-law meaning
      - As the bill's sponsor later explains it
    answer: According to its settled common-law meaning
    explanation: >-
      A legislature that borrows a legal term of art is presumed to adopt its established meaning.
      A sponsor's later explanation carries little weight.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-protective-act
    kind: mcq
    prompt: >-
      A wage statute enacted to protect workers has an ambiguous coverage clause. Which traditional
      canon favors the worker?
    options:
      - Waivers of sovereign immunity are read narrowly
      - Statutes that change the common law are read narrowly
      - Penal statutes are construed strictly
      - Remedial statutes are construed liberally
    answer: Remedial statutes are construed liberally
    explanation: >-
      Courts have traditionally read a remedial law broadly to reach the harm that it targets.
      The other canons all point toward narrower coverage.
    authority: Canons of statutory construction
  - id: judgment-reading-statutes-cross-reference
    kind: mcq
    prompt: >-
      A section gives a remedy to "a consumer, as defined in section 2, except as provided in
      section 9." What must a paralegal read to decide whether a client qualifies?
    options:
      - That section together with sections 2 and 9
      - That section and the act's statement of purpose
      - That section and section 2 only
      - That section and its annotations
    answer: That section together with sections 2 and 9
    explanation: >-
      Cross-referenced provisions are part of the rule. A client who meets the definition may
      still fall within the exception.
    authority: Standard legal analysis
