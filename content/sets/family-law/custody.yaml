id: family-law-custody
areaId: family-law
title: Child custody and support
order: 3
isPremium: true
keyRules:
  - >-
    Custody is decided by the best interests of the child, with no preference based on a parent's
    sex.
  - >-
    The child's home state has priority to make the first custody order and generally keeps control
    of it.
  - Every state sets child support by guidelines that are presumed correct.
  - >-
    Changing custody or support generally requires a substantial change in circumstances, and
    support already due cannot be reduced.
  - >-
    Support and parenting time are independent, so withholding one does not excuse withholding
    the other.
items:
  - id: family-law-custody-legal-custody
    kind: term
    prompt: Legal custody
    answer: >-
      The authority to make major decisions about a child's schooling, health and religion.
    explanation: Parents often share it even when the child lives mainly with one of them.
    authority: State custody statutes
  - id: family-law-custody-physical-custody
    kind: term
    prompt: Physical custody
    answer: The right to have a child live in one's home and to give daily care.
    explanation: Sharing it does not require an exactly equal schedule.
    authority: State custody statutes
  - id: family-law-custody-split-custody
    kind: term
    prompt: Split custody
    answer: >-
      An arrangement in which each parent has primary care of at least one of the siblings.
    explanation: Courts usually prefer to keep siblings together.
    authority: State custody statutes
  - id: family-law-custody-best-interests
    kind: term
    prompt: Best interests of the child
    answer: The governing standard that puts a minor's welfare ahead of either parent's wishes.
    explanation: Statutes list factors such as stability, safety and each parent's caregiving.
    authority: Uniform Marriage and Divorce Act § 402
  - id: family-law-custody-guardian-ad-litem
    kind: term
    prompt: Guardian ad litem
    answer: A person whom a court appoints to protect a minor's welfare in a particular case.
    explanation: The role ends with the case and carries no custody.
    authority: State custody statutes
  - id: family-law-custody-parenting-plan
    kind: term
    prompt: Parenting plan
    answer: >-
      A document that sets out schedules, holidays and decision-making for a child with two homes.
    explanation: Many states require one in every custody case.
    authority: State custody statutes
  - id: family-law-custody-home-state
    kind: term
    prompt: Home state
    answer: >-
      Where a child lived with a parent for the six consecutive months before a case began.
    explanation: >-
      For a child under six months old, it is where the child has lived since birth.
    authority: 28 U.S.C. § 1738A(b)(4)
  - id: family-law-custody-arrearage
    kind: term
    prompt: Arrearage
    answer: Support that has come due and remains unpaid.
    explanation: It can still be collected after the child grows up.
    authority: State child support statutes
  - id: family-law-custody-imputed-income
    kind: term
    prompt: Imputed income
    answer: Earnings that a court attributes to a parent who could be making more.
    explanation: It rests on work history, skills and available jobs.
    authority: State child support guidelines
  - id: family-law-custody-tender-years
    kind: term
    prompt: Tender years doctrine
    answer: The former presumption that a young child belongs with the mother.
    explanation: States have replaced it with sex-neutral standards.
    authority: Common law of custody
  - id: family-law-custody-child-chooses
    kind: tf
    prompt: In most states, a twelve-year-old has the right to decide which parent to live with.
    answer: false
    explanation: >-
      A mature child's preference is one factor, and it gains weight with age. The judge makes
      the decision.
    authority: Uniform Marriage and Divorce Act § 402
  - id: family-law-custody-support-deduction
    kind: tf
    prompt: >-
      Child support payments are deductible on the paying parent's federal income tax return.
    answer: false
    explanation: Child support is neither deductible by the payer nor income to the recipient.
    authority: Federal income tax law
  - id: family-law-custody-license-suspension
    kind: tf
    prompt: >-
      A parent who falls behind on child support can have a professional license suspended.
    answer: true
    explanation: >-
      Federal law requires states to have procedures for suspending driver's, professional and
      recreational licenses.
    authority: 42 U.S.C. § 666(a)(16)
  - id: family-law-custody-agreement-binds-court
    kind: tf
    prompt: A court must adopt whatever custody terms the parents have agreed on.
    answer: false
    explanation: >-
      The court reviews the terms for the child's best interests. It usually approves them but
      is not bound.
    authority: Uniform Marriage and Divorce Act § 306
  - id: family-law-custody-shared-time-support
    kind: tf
    prompt: A court may order child support even when the parents have equal parenting time.
    answer: true
    explanation: >-
      Guidelines consider income as well as time. The higher earner often pays something in an
      equal schedule.
    authority: State child support guidelines
  - id: family-law-custody-recent-move
    kind: mcq
    prompt: >-
      A child lived in Oregon for five years. Two months ago the mother moved with the child to
      Idaho; the father stayed. No order exists. Under the UCCJEA, which state has priority to
      decide custody?
    options:
      - Idaho
      - Whichever state the parents married in
      - Whichever state a parent files in first
      - Oregon
    answer: Oregon
    explanation: >-
      A home state keeps priority for six months after the child leaves if a parent remains there.
      The child's presence in Idaho is not enough.
    authority: UCCJEA § 201
  - id: family-law-custody-modifying-elsewhere
    kind: mcq
    prompt: >-
      One state issued a custody order, and the father still lives there and sees the child there
      often. The mother and child moved away a year ago. Under the UCCJEA, which court may modify
      the order?
    options:
      - The court of the child's new home state
      - Either court, at the filing parent's choice
      - A federal court, since the parents are diverse
      - The issuing court, which has exclusive, continuing jurisdiction
    answer: The issuing court, which has exclusive, continuing jurisdiction
    explanation: >-
      The issuing state keeps jurisdiction while a parent remains and the child has a significant
      connection there. A new home state does not displace it.
    authority: UCCJEA § 202
  - id: family-law-custody-fleeing-abuse
    kind: mcq
    prompt: >-
      A mother flees with her child to another state to escape the father's violence against them.
      Under the UCCJEA, what can a court there do at once?
    options:
      - Permanently modify the home state's order
      - Terminate the father's parental rights
      - Nothing until six months have passed
      - Enter a temporary emergency order
    answer: Enter a temporary emergency order
    explanation: >-
      A state where the child is present may act temporarily to protect against abuse. On learning of
      a custody case or order in the state that has jurisdiction, the court must contact the court
      there at once.
    authority: UCCJEA § 204
  - id: family-law-custody-visits-denied
    kind: mcq
    prompt: >-
      A mother repeatedly refuses the father his court-ordered weekends. What may he lawfully
      do?
    options:
      - Move to enforce the order
      - Reduce support for each missed weekend
      - Keep the child extra weeks to make up the time
      - Suspend support until visits resume
    answer: Move to enforce the order
    explanation: >-
      His remedy lies with the court, which can order makeup time or hold her in contempt. He must
      keep paying unless a court changes the support order.
    authority: Majority rule
  - id: family-law-custody-late-motion
    kind: mcq
    prompt: >-
      A father loses his job in January but does not file and serve a motion to reduce child support
      until July. What is the earliest point from which the court may reduce it?
    options:
      - January, when he lost the job
      - April, after a 90-day grace period
      - July, when notice of the motion was given
      - The date of the original order
    answer: July, when notice of the motion was given
    explanation: >-
      Each installment becomes a judgment when due and cannot be reduced for any period before notice
      of the motion. The date of the job loss does not control.
    authority: 42 U.S.C. § 666(a)(9)
  - id: family-law-custody-quitting-work
    kind: mcq
    prompt: >-
      A surgeon quits to work part time in a shop so that her child support will drop. On what
      will the court most likely base support?
    options:
      - Her actual shop wages
      - Her earning capacity
      - The other parent's income alone
      - The state minimum wage
    answer: Her earning capacity
    explanation: >-
      Courts attribute income to a parent who is voluntarily underemployed. Her actual wages reflect
      a choice made to avoid support.
    authority: State child support guidelines
  - id: family-law-custody-income-shares
    kind: mcq
    prompt: >-
      Under an income shares guideline, the basic obligation is $1,200 a month. The paying parent
      earns $6,000 a month and the other earns $3,000. Before adjustments, what is the paying
      parent's share?
    options:
      - $600
      - $1,200
      - $400
      - $800
    answer: $800
    explanation: >-
      The paying parent has two-thirds of the combined income and so owes two-thirds. An even
      split of $600 ignores the difference in income.
    authority: State child support guidelines
  - id: family-law-custody-departing-from-guideline
    kind: mcq
    prompt: >-
      What must a court do to set child support at a figure other than the guideline amount?
    options:
      - Obtain the consent of both parents
      - Make findings that the guideline amount is unjust or inappropriate
      - Find that one of the parents is unfit
      - Get approval from the state support agency
    answer: Make findings that the guideline amount is unjust or inappropriate
    explanation: >-
      The guideline amount is a rebuttable presumption, overcome by specific findings. The parents'
      consent is neither required nor enough.
    authority: 42 U.S.C. § 667(b)(2)
  - id: family-law-custody-grandparent-visits
    kind: mcq
    prompt: >-
      A fit mother limits her children's visits with their grandparents, who sue for more. What
      does the Constitution require of the court?
    options:
      - Presuming that more visits would benefit the children
      - Giving special weight to the mother's decision
      - Dismissing any suit by a nonparent
      - Treating both sides' wishes equally
    answer: Giving special weight to the mother's decision
    explanation: >-
      Fit parents have a fundamental right to direct their children's upbringing. The Court did
      not forbid all nonparent visitation.
    authority: Troxel v. Granville, 530 U.S. 57 (2000)
  - id: family-law-custody-community-prejudice
    kind: mcq
    prompt: >-
      A father seeks custody because the mother has married a man of another race and the child
      may face prejudice. May the court change custody on that ground?
    options:
      - Yes, as one factor among several
      - Yes, if an expert predicts social harm
      - No, unless the child has already been teased
      - No, because the law may not give effect to private bias
    answer: No, because the law may not give effect to private bias
    explanation: >-
      Equal protection bars removing a child because of others' racial prejudice. Predicted social
      pressure does not justify it.
    authority: Palmore v. Sidoti, 466 U.S. 429 (1984)
  - id: family-law-custody-second-try
    kind: mcq
    prompt: >-
      A year after losing a custody trial, a father wants a new order. In most states, what must
      he show first?
    options:
      - That the mother is unfit
      - That he is current on support
      - That the first judge weighed the evidence poorly
      - A substantial change in circumstances
    answer: A substantial change in circumstances
    explanation: >-
      The threshold protects the child's stability. Complaints about the first ruling belong in
      an appeal, and unfitness need not be shown.
    authority: Majority rule
  - id: family-law-custody-unsafe-visits
    kind: mcq
    prompt: >-
      A father who loves his child has recently driven drunk with the child in the car. Which
      order best protects the child while preserving the relationship?
    options:
      - Higher support in place of visits
      - Termination of parental rights
      - Supervised visitation
      - Unrestricted overnight visits
    answer: Supervised visitation
    explanation: >-
      Courts restrict parenting time only as far as the child's safety and welfare require.
      Termination would permanently end the relationship.
    authority: Uniform Marriage and Divorce Act
  - id: family-law-custody-obligor-out-of-state
    kind: mcq
    prompt: >-
      A parent who owes support takes a job in another state. Which law lets the income withholding
      order be sent straight to the new employer?
    options:
      - UIFSA
      - PKPA
      - ICWA
      - UCCJEA
    answer: UIFSA
    explanation: >-
      The Uniform Interstate Family Support Act governs support across state lines. The UCCJEA
      deals with custody and visitation.
    authority: Uniform Interstate Family Support Act § 501
  - id: family-law-custody-jail-for-nonpayment
    kind: mcq
    prompt: >-
      A parent faces jail for civil contempt over unpaid support. What is the critical question
      at the hearing?
    options:
      - Whether the original amount was fair
      - Whether he has been allowed to visit
      - Whether the other parent needs the money
      - Whether he is able to pay
    answer: Whether he is able to pay
    explanation: >-
      Civil contempt coerces compliance, so it cannot be used against someone unable to comply.
      The fairness of the order is not retried.
    authority: Turner v. Rogers, 564 U.S. 431 (2011)
  - id: family-law-custody-early-end
    kind: mcq
    prompt: In most states, which event ends the duty to support a 17-year-old?
    options:
      - The custodial parent's remarriage
      - The paying parent's bankruptcy
      - The child's taking a summer job
      - The child's valid marriage
    answer: The child's valid marriage
    explanation: >-
      Marriage emancipates a minor. A parent's remarriage does not shift the duty to the stepparent.
    authority: Majority rule
  - id: family-law-custody-taken-abroad
    kind: mcq
    prompt: >-
      A parent wrongfully brings a young child to the United States from a Hague Abduction Convention
      partner country. What does a U.S. court decide on the other parent's return petition?
    options:
      - Which parent should have permanent custody
      - How much support each parent should pay
      - Whether the child must go back to the country of habitual residence
      - Which citizenship the child should hold
    answer: Whether the child must go back to the country of habitual residence
    explanation: >-
      The Convention restores the child to the proper forum. The merits of custody are left to
      that country's courts.
    authority: 22 U.S.C. § 9001(b)(4)
