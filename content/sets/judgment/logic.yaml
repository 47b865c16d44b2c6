id: judgment-logic
areaId: judgment
title: Logic and evaluating facts
order: 4
isPremium: true
keyRules:
  - >-
    A deductive argument proves its conclusion only if its form is valid and its premises are
    true.
  - '"If A, then B" implies "if not B, then not A," but it does not imply "if B, then A."'
  - Keep what a witness perceived apart from what the witness inferred or was told.
  - Sequence and correlation do not by themselves prove cause.
  - >-
    Test an account against independent records, and look for evidence that would disprove it.
items:
  - id: judgment-logic-syllogism
    kind: term
    prompt: Syllogism
    answer: An argument that draws a necessary conclusion from a major and a minor premise.
    explanation: In law, the rule is the major premise and the facts supply the minor one.
    authority: Standard logic
  - id: judgment-logic-inductive-reasoning
    kind: term
    prompt: Inductive reasoning
    answer: Drawing a probable general conclusion from a series of particular instances.
    explanation: Its conclusion can be overturned by a new instance.
    authority: Standard logic
  - id: judgment-logic-ad-hominem
    kind: term
    prompt: Ad hominem
    answer: The fallacy of attacking the speaker in place of the argument.
    explanation: Showing a witness's bias is different, because credibility is itself at issue.
    authority: Standard logic
  - id: judgment-logic-straw-man
    kind: term
    prompt: Straw man
    answer: The fallacy of distorting an opposing position and then refuting the distortion.
    explanation: The real position is left unanswered.
    authority: Standard logic
  - id: judgment-logic-circular-reasoning
    kind: term
    prompt: Circular reasoning
    answer: The fallacy of assuming in a premise the very thing to be proved.
    explanation: It is also called begging the question.
    authority: Standard logic
  - id: judgment-logic-false-dilemma
    kind: term
    prompt: False dilemma
    answer: The fallacy of presenting two alternatives as the only ones when others exist.
    explanation: It is answered by naming a third possibility.
    authority: Standard logic
  - id: judgment-logic-slippery-slope
    kind: term
    prompt: Slippery slope
    answer: >-
      The fallacy of claiming, without support, that one step must lead to an extreme result.
    explanation: The argument is sound only if each link in the chain is shown to be likely.
    authority: Standard logic
  - id: judgment-logic-red-herring
    kind: term
    prompt: Red herring
    answer: An irrelevant topic introduced to draw attention away from the real question.
    explanation: It may be true and still have no bearing on the dispute.
    authority: Standard logic
  - id: judgment-logic-confirmation-bias
    kind: term
    prompt: Confirmation bias
    answer: The tendency to seek and credit information that fits what one already believes.
    explanation: Searching for contrary evidence is the usual safeguard.
    authority: Cognitive psychology
  - id: judgment-logic-hindsight-bias
    kind: term
    prompt: Hindsight bias
    answer: The tendency to see an event as having been predictable once its outcome is known.
    explanation: It can make a reasonable decision look careless after an accident.
    authority: Cognitive psychology
  - id: judgment-logic-valid-form
    kind: tf
    prompt: An argument can be logically valid and still have a false conclusion.
    answer: true
    explanation: >-
      Validity means only that the conclusion follows from the premises. A false premise can lead
      validly to a false conclusion.
    authority: Standard logic
  - id: judgment-logic-bad-argument
    kind: tf
    prompt: If an argument contains a fallacy, its conclusion must be false.
    answer: false
    explanation: >-
      A fallacy shows that the argument fails to prove the conclusion. The conclusion may still
      be true for other reasons.
    authority: Standard logic
  - id: judgment-logic-interested-witness
    kind: tf
    prompt: A witness who has a stake in the outcome may still be giving an accurate account.
    answer: true
    explanation: >-
      A stake is a reason to check the account against other evidence. It does not show that the
      account is false.
    authority: Standard fact analysis
  - id: judgment-logic-repeated-story
    kind: tf
    prompt: >-
      Three people who repeat what one eyewitness told them provide three independent confirmations.
    answer: false
    explanation: All three accounts trace to a single source. If that source is wrong, so are
      they.
    authority: Standard fact analysis
  - id: judgment-logic-counterexample
    kind: tf
    prompt: A single true counterexample disproves a claim that something holds in every case.
    answer: true
    explanation: >-
      A universal claim allows no exceptions. A claim about most cases would survive the same
      example.
    authority: Standard logic
  - id: judgment-logic-conditional-rule
    kind: mcq
    prompt: >-
      Assume this rule: "If a deed is recorded, it was notarized." Which statement must also be
      true?
    options:
      - A deed that was not notarized is not recorded
      - Most deeds that were notarized have been recorded
      - A deed that was notarized is recorded
      - A deed that is not recorded was not notarized
    answer: A deed that was not notarized is not recorded
    explanation: >-
      Reversing and negating both parts gives the contrapositive, which is equivalent. Merely
      reversing them is invalid, since a notarized deed may never be recorded.
    authority: Standard logic
  - id: judgment-logic-badge-holder
    kind: mcq
    prompt: >-
      All of a firm's paralegals have blue badges. A visitor sees a woman with a blue badge. What
      follows from these facts alone?
    options:
      - She is not an attorney
      - She may or may not be a paralegal
      - She is a paralegal
      - She is a paralegal or is supervised by one
    answer: She may or may not be a paralegal
    explanation: >-
      The premise does not say that only paralegals have blue badges. Concluding that she is one
      is the error of affirming the consequent.
    authority: Standard logic
  - id: judgment-logic-only-if
    kind: mcq
    prompt: >-
      A rule says that a claim may be paid "only if" it is filed on time. A claim is filed on
      time. What follows?
    options:
      - It must be rejected
      - It has met one requirement for payment
      - It has met every requirement that can apply
      - It must be paid
    answer: It has met one requirement for payment
    explanation: >-
      "Only if" states a necessary condition, not a sufficient one. Timely filing does not guarantee
      payment.
    authority: Standard logic
  - id: judgment-logic-after-the-tower
    kind: mcq
    prompt: >-
      A client says, "My headaches began after the cell tower went up, so the tower caused them."
      What is the flaw?
    options:
      - Attacking the source of a claim
      - Treating sequence as proof of cause
      - Relying on an unqualified authority
      - Assuming that only two options exist
    answer: Treating sequence as proof of cause
    explanation: >-
      This is the post hoc fallacy. That one event followed another does not rule out coincidence
      or a different cause.
    authority: Standard logic
  - id: judgment-logic-two-rulings
    kind: mcq
    prompt: >-
      After reading two of a judge's hundreds of rulings, a colleague says, "She rules against
      tenants every time." What is the flaw?
    options:
      - Hasty generalization
      - Equivocation
      - Circular reasoning
      - Appeal to popularity
    answer: Hasty generalization
    explanation: >-
      Two rulings are too small a sample to support the claim. Equivocation would involve a word
      that shifts meaning.
    authority: Standard logic
  - id: judgment-logic-observed-or-inferred
    kind: mcq
    prompt: Which statement by a witness reports an observation and not an inference?
    options:
      - '"The driver was drunk."'
      - '"The driver did not care who got hurt."'
      - '"The driver must have been texting just before the crash."'
      - '"The car crossed the center line twice."'
    answer: '"The car crossed the center line twice."'
    explanation: >-
      Crossing the line is something that the witness could see. Drunkenness is a conclusion drawn
      from things seen.
    authority: Standard fact analysis
  - id: judgment-logic-hidden-premise
    kind: mcq
    prompt: >-
      An attorney argues, "The notice was mailed on Monday, so the tenant knew of the hearing
      by Friday." What does the argument assume?
    options:
      - The landlord mailed the notice personally
      - The law required notice by mail
      - The tenant wanted to attend the hearing
      - The notice arrived and was read by Friday
    answer: The notice arrived and was read by Friday
    explanation: >-
      The step from mailing to knowledge depends on receipt and reading. Whether mail was the
      required method has no bearing on what the tenant knew.
    authority: Standard logic
  - id: judgment-logic-weakening-fact
    kind: mcq
    prompt: >-
      An employer says that it fired a worker solely for being late three times. Which fact most
      weakens that explanation?
    options:
      - Coworkers who were late more often were kept
      - The worker disliked her supervisor
      - The handbook lists lateness as a ground for firing
      - The worker had a long commute
    answer: Coworkers who were late more often were kept
    explanation: >-
      Different treatment of the same conduct suggests another motive. A long commute explains
      the lateness but does not cast doubt on the employer's reason.
    authority: Standard fact analysis
  - id: judgment-logic-best-source
    kind: mcq
    prompt: >-
      The time of a delivery two years ago is disputed. Which source is likely to be the most
      reliable?
    options:
      - A neighbor's account of the usual route
      - A scanner log made automatically at delivery
      - The driver's present recollection
      - A summary that the client wrote after deciding to sue
    answer: A scanner log made automatically at delivery
    explanation: >-
      A routine record made at the time does not fade and has no stake in the case. The client's
      summary came later and with a motive.
    authority: Standard fact analysis
  - id: judgment-logic-receipt-conflict
    kind: mcq
    prompt: >-
      A client says that she was home all evening, but her card statement shows a restaurant charge
      that night. What should the paralegal do?
    options:
      - Conclude that the client is lying
      - Change the interview notes to match
      - Leave the statement out of the summary
      - Flag the conflict for the attorney and look for an explanation
    answer: Flag the conflict for the attorney and look for an explanation
    explanation: >-
      The conflict matters, but another cardholder or a posting delay could explain it. Concluding
      that she lied goes beyond the evidence.
    authority: Standard fact analysis
  - id: judgment-logic-ordering-events
    kind: mcq
    prompt: >-
      A retaliation claim depends on whether a manager learned of a complaint before deciding
      on a demotion. Which tool best organizes the hundreds of emails?
    options:
      - An alphabetical witness list
      - A damages spreadsheet
      - A table of authorities
      - A chronology
    answer: A chronology
    explanation: >-
      The question is one of sequence, which a dated and sourced timeline exposes. A witness list
      shows who was involved but not when.
    authority: Standard fact analysis
  - id: judgment-logic-finding-gaps
    kind: mcq
    prompt: >-
      Before discovery closes, an attorney wants to know whether any part of a claim lacks support.
      What should the paralegal prepare?
    options:
      - A chart matching each element to its evidence
      - A list of documents by date received
      - A page-by-page summary of each deposition in the case
      - An index of the pleadings
    answer: A chart matching each element to its evidence
    explanation: >-
      A proof chart shows at once which element has no witness or exhibit. Deposition summaries
      record what was said, not what is missing.
    authority: Standard fact analysis
  - id: judgment-logic-nothing-found
    kind: mcq
    prompt: >-
      An investigator argues, "No one has proved that the brakes were sound, so they were defective."
      What is the flaw?
    options:
      - Treating a lack of disproof as proof
      - Distorting the other side's stated position
      - Generalizing from a small sample
      - Confusing a cause with its effect
    answer: Treating a lack of disproof as proof
    explanation: >-
      This is the appeal to ignorance. An absence of evidence either way leaves the question open.
    authority: Standard logic
  - id: judgment-logic-who-spoke-first
    kind: mcq
    prompt: >-
      Four witnesses were deposed one at a time. The nurse came before the driver, the clerk came
      after the driver, and the guard came before the nurse. Who was third?
    options:
      - The guard
      - The clerk
      - The nurse
      - The driver
    answer: The driver
    explanation: The only order that fits is guard, nurse, driver, clerk. The nurse was second.
    authority: Standard logic
  - id: judgment-logic-negating-all
    kind: mcq
    prompt: >-
      A witness's claim that "all of the invoices were paid" turns out to be false. What must
      be true?
    options:
      - Most of the invoices were not paid
      - None of the invoices was paid
      - At least one of the invoices was paid
      - At least one invoice was not paid
    answer: At least one invoice was not paid
    explanation: >-
      One unpaid invoice is enough to make the claim false. It does not follow that none was paid,
      or that any was.
    authority: Standard logic
  - id: judgment-logic-comparing-counts
    kind: mcq
    prompt: >-
      One plant had 20 injuries last year and another had 10. A report concludes that the first
      is twice as dangerous per worker. What is most needed to test that?
    options:
      - Each plant's head count
      - The age of each plant's buildings
      - The cost of treating each injury
      - The injury count at a third plant
    answer: Each plant's head count
    explanation: >-
      A rate needs a denominator. If the first plant has four times as many workers, it is the
      safer one.
    authority: Standard logic
