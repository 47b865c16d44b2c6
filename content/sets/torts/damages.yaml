id: torts-damages
areaId: torts
title: Vicarious liability and damages
order: 6
isPremium: true
keyRules:
  - >-
    An employer answers for torts that employees commit within the scope of employment, but generally
    not for those of independent contractors.
  - >-
    A defendant can also be directly liable for carelessly hiring someone or entrusting someone
    with a dangerous thing.
  - >-
    Tort damages aim to make the plaintiff whole for past and future economic and noneconomic
    losses.
  - >-
    Punitive damages require more than ordinary negligence, and due process limits their size.
  - A plaintiff may collect only once for an injury, however many defendants are liable.
items:
  - id: torts-damages-vicarious
    kind: term
    prompt: Vicarious liability
    answer: >-
      Responsibility for another person's tort that rests on a relationship rather than on one's
      own fault.
    explanation: The employer-employee relationship is the most common basis for it.
    authority: Common law, majority rule
  - id: torts-damages-joint-and-several
    kind: term
    prompt: Joint and several liability
    answer: The rule that each of multiple wrongdoers can be made to pay the entire judgment.
    explanation: >-
      It puts the risk of an insolvent defendant on the other defendants, and many states have
      limited it.
    authority: Common law, traditional rule
  - id: torts-damages-contribution
    kind: term
    prompt: Contribution
    answer: >-
      The right of a wrongdoer who paid more than a fair share to recover the excess from the
      other wrongdoers.
    explanation: It divides a loss, whereas indemnity shifts all of it.
    authority: State contribution statutes
  - id: torts-damages-collateral-source
    kind: term
    prompt: Collateral source rule
    answer: >-
      The principle that payments to the victim from independent parties do not reduce what the
      wrongdoer owes.
    explanation: >-
      Health insurance benefits are the usual example, and many states have modified the principle
      by statute.
    authority: Common law, traditional rule
  - id: torts-damages-consortium
    kind: term
    prompt: Loss of consortium
    answer: >-
      A claim for the companionship, affection and services lost when one's spouse is injured.
    explanation: It belongs to the uninjured spouse but depends on the injured spouse's claim.
    authority: Common law, majority rule
  - id: torts-damages-wrongful-death
    kind: term
    prompt: Wrongful death action
    answer: >-
      A statutory suit for the losses that family members themselves suffer when a relative is
      killed by a tort.
    explanation: The common law allowed no such suit, so the statute determines who may recover.
    authority: State wrongful death statutes
  - id: torts-damages-survival
    kind: term
    prompt: Survival action
    answer: >-
      A suit in which an estate pursues the claim that the deceased person could have brought
      if still alive.
    explanation: The recovery becomes an asset of the estate and can be reached by its creditors.
    authority: State survival statutes
  - id: torts-damages-dram-shop
    kind: term
    prompt: Dram shop act
    answer: >-
      A statute making alcohol sellers liable for harm caused by intoxicated or underage patrons
      whom they served.
    explanation: >-
      Liability of social hosts is a separate question and is much narrower in most states.
    authority: State dram shop statutes
  - id: torts-damages-family-purpose
    kind: term
    prompt: Family purpose doctrine
    answer: >-
      A rule holding a car's owner liable for the driving of household members who use it with
      permission.
    explanation: Only some states follow it.
    authority: Common law, minority rule
  - id: torts-damages-present-value
    kind: term
    prompt: Present value
    answer: >-
      The sum that, if invested today, would be enough to cover a loss that will occur in the
      future.
    explanation: Awards for future earnings and medical costs are discounted to this figure.
    authority: Common law, majority rule
  - id: torts-damages-employee-still-liable
    kind: tf
    prompt: >-
      An employee remains personally liable for a tort even when the employer is also liable for
      it.
    answer: true
    explanation: >-
      The employer's liability adds a defendant and does not replace the wrongdoer. The plaintiff
      may sue either or both.
    authority: Restatement (Third) of Agency § 7.01
  - id: torts-damages-parents
    kind: tf
    prompt: At common law, parents are vicariously liable for the torts of their minor children.
    answer: false
    explanation: >-
      Parenthood alone creates no liability at common law. Parents answer for their own negligent
      supervision, and statutes often add limited liability for a child's willful acts.
    authority: Common law, majority rule
  - id: torts-damages-later-suit
    kind: tf
    prompt: >-
      A plaintiff whose injury proves worse than expected after final judgment may ordinarily
      sue again for the added loss.
    answer: false
    explanation: >-
      Past and future damages must be recovered in a single action. That is why medical evidence
      of the long-term prognosis is gathered before trial or settlement.
    authority: Single recovery rule
  - id: torts-damages-tax
    kind: tf
    prompt: >-
      Compensatory damages for a personal physical injury are generally excluded from federal
      gross income.
    answer: true
    explanation: >-
      The exclusion applies whether the money comes by judgment or settlement. Punitive damages
      are generally taxable.
    authority: 26 U.S.C. § 104(a)(2)
  - id: torts-damages-forbidden-act
    kind: tf
    prompt: >-
      An employer can be liable for an employee's careless driving on a delivery even though company
      rules forbid careless driving.
    answer: true
    explanation: >-
      A forbidden act can still fall within the scope of employment. Otherwise every employer
      could escape liability by issuing a rule.
    authority: Common law, majority rule
  - id: torts-damages-fragile-bones
    kind: mcq
    prompt: >-
      A careless driver lightly bumps a pedestrian who has a rare bone disease. A healthy person
      would have been bruised, but she suffers several fractures. For what is the driver liable?
    options:
      - Half of her damages, because of her condition
      - Only the harm a healthy person would suffer
      - The full extent of the injuries that she actually suffered
      - Nothing, as the disease was unforeseeable
    answer: The full extent of the injuries that she actually suffered
    explanation: >-
      Under the eggshell plaintiff rule, a defendant takes the victim as found. The extent of
      the harm need not be foreseeable.
    authority: Restatement (Second) of Torts § 461
  - id: torts-damages-lent-car
    kind: mcq
    prompt: >-
      An owner lends her car to a friend who she can see is drunk. The friend, on his own errand,
      injures a cyclist. What is the cyclist's best theory against the owner?
    options:
      - Res ipsa loquitur
      - Respondeat superior
      - Negligent entrustment
      - Joint enterprise
    answer: Negligent entrustment
    explanation: >-
      Supplying a car to someone known to be unfit is the owner's own negligence. Respondeat superior
      does not apply, because the friend is not her employee.
    authority: Restatement (Second) of Torts § 390
  - id: torts-damages-two-hunters
    kind: mcq
    prompt: >-
      Two hunters carelessly fire toward a companion at the same moment. One pellet hits him,
      and no one can tell whose it was. What do courts following Summers v. Tice do?
    options:
      - Hold liable only the nearer hunter
      - Dismiss the claim for lack of proof
      - Limit him to nominal damages
      - Shift the burden to each hunter to disprove causation
    answer: Shift the burden to each hunter to disprove causation
    explanation: >-
      When both defendants were negligent and only one caused the harm, each is liable unless
      he proves that his shot missed. Dismissal would let both wrongdoers escape at the victim's
      expense.
    authority: Summers v. Tice, 33 Cal. 2d 80 (1948)
  - id: torts-damages-refused-therapy
    kind: mcq
    prompt: >-
      An injured plaintiff unreasonably refuses safe, simple therapy that would have restored
      her arm within months. How does the refusal affect her claim?
    options:
      - She recovers only nominal damages
      - She loses the entire claim against the defendant
      - She cannot recover for harm that the therapy would have prevented
      - It has no effect, because treatment is her choice
    answer: She cannot recover for harm that the therapy would have prevented
    explanation: >-
      The avoidable consequences rule denies damages that reasonable effort after the injury would
      have avoided. She still recovers for the harm that she could not have avoided.
    authority: Restatement (Second) of Torts § 918
  - id: torts-damages-abandoned-route
    kind: mcq
    prompt: >-
      A delivery driver abandons the route, drives 60 miles to visit a friend and causes a crash
      on arriving. Why is the employer probably not liable?
    options:
      - The driver did not intend the crash
      - The trip was a minor detour
      - The driver was paid by the hour
      - The trip was a frolic
    answer: The trip was a frolic
    explanation: >-
      A major departure for personal reasons is a frolic and falls outside the scope of employment.
      A minor detour would leave the employer liable.
    authority: Common law, majority rule
  - id: torts-damages-noneconomic-item
    kind: mcq
    prompt: Which item in a personal injury demand is noneconomic damages?
    options:
      - Physical pain
      - Lost overtime wages
      - Future surgery costs
      - Wheelchair rental charges
    answer: Physical pain
    explanation: >-
      Pain and suffering have no market price and are noneconomic, or general, damages. Future
      surgery costs are estimated, but they are still economic losses.
    authority: Common law, majority rule
  - id: torts-damages-several-only
    kind: mcq
    prompt: >-
      A state has abolished joint liability, so each defendant is liable only severally. Damages
      are $100,000. A driver is 20 percent at fault, and an insolvent trucker is 80 percent at
      fault. How much does the driver owe?
    options:
      - $80,000
      - $20,000
      - $50,000
      - $100,000
    answer: $20,000
    explanation: >-
      Under several liability each defendant pays only its own percentage, and the plaintiff bears
      the risk of insolvency. The driver would owe the full amount under joint and several liability.
    authority: Several liability
  - id: torts-damages-employer-pays
    kind: mcq
    prompt: >-
      A faultless employer pays a judgment entered solely because of its employee's negligence.
      What common-law right lets it recover the whole amount from the employee?
    options:
      - Indemnity
      - Comparative fault
      - Contribution
      - Remittitur
    answer: Indemnity
    explanation: >-
      One who is only vicariously liable may shift the entire loss to the actual wrongdoer. Contribution
      merely shares a loss among parties who are each at fault.
    authority: Common law, majority rule
  - id: torts-damages-morning-commute
    kind: mcq
    prompt: >-
      An office worker carelessly causes a crash while driving her own car on her usual commute.
      Is her employer vicariously liable in most states?
    options:
      - Yes, because she was headed to work
      - No, because commuting is outside her job
      - No, because employers answer only for company-owned cars
      - Yes, if she is a salaried worker
    answer: No, because commuting is outside her job
    explanation: >-
      Under the going-and-coming rule, an ordinary commute is outside the scope of employment.
      Ownership of the car is not the test, since a work errand in her own car would be covered.
    authority: Common law, majority rule
  - id: torts-damages-bouncer
    kind: mcq
    prompt: >-
      A nightclub's bouncer uses excessive force while ejecting a rowdy patron. Is the club likely
      to be vicariously liable for the battery?
    options:
      - Yes, because employers answer for all acts on their premises
      - Yes, because using force was part of the job
      - No, because the tort was intentional
      - No, unless the owner was watching
    answer: Yes, because using force was part of the job
    explanation: >-
      An intentional tort is within the scope of employment when it grows out of the assigned
      work and is meant to serve the employer. Intentional torts from purely personal motives
      usually are not.
    authority: Common law, majority rule
  - id: torts-damages-demolition-contractor
    kind: mcq
    prompt: >-
      A developer hires an independent contractor for inherently dangerous demolition beside a
      sidewalk. The contractor omits needed precautions, and a pedestrian is hurt. Is the developer
      liable?
    options:
      - No, if the contractor was licensed
      - No, because it did not control the work
      - Yes, because the duty cannot be delegated
      - Yes, because every contractor is treated as an employee
    answer: Yes, because the duty cannot be delegated
    explanation: >-
      Inherently dangerous work is an exception to the rule that one is not liable for an independent
      contractor. Lack of control would protect the developer only for ordinary work.
    authority: Common law, majority rule
  - id: torts-damages-violent-record
    kind: mcq
    prompt: >-
      A landlord gives a master key to a new employee without any background check, which would
      have revealed recent violent burglaries. For personal reasons, the employee enters and attacks
      a tenant. What is the tenant's best theory against the landlord?
    options:
      - Negligent hiring
      - Conversion
      - Strict liability in tort
      - Respondeat superior
    answer: Negligent hiring
    explanation: >-
      The landlord is directly at fault for putting a foreseeably dangerous person in that position.
      Respondeat superior is weak, because the attack did not serve the employer.
    authority: Common law, majority rule
  - id: torts-damages-punitive-conduct
    kind: mcq
    prompt: Which defendant is most likely to be assessed punitive damages?
    options:
      - A maker that hid a defect it knew was deadly
      - A grocer who overlooked a spill during a busy afternoon
      - A doctor who misread a chart
      - A driver who briefly misjudged a turn
    answer: A maker that hid a defect it knew was deadly
    explanation: >-
      Punitive damages require outrageous conduct, such as malice or conscious disregard of safety.
      An ordinary mistake does not qualify even if the harm is severe.
    authority: Restatement (Second) of Torts § 908
  - id: torts-damages-large-ratio
    kind: mcq
    prompt: >-
      A jury awards $1 million in compensatory damages and $145 million in punitive damages. What
      is the defendant's strongest federal constitutional argument?
    options:
      - The award amounts to double jeopardy
      - The award impairs a contract
      - The award violates due process
      - The award is a bill of attainder
    answer: The award violates due process
    explanation: >-
      Grossly excessive punitive awards violate due process, and few above a single-digit ratio
      to compensatory damages will stand. Double jeopardy does not apply to private civil suits.
    authority: State Farm Mutual Automobile Insurance Co. v. Campbell, 538 U.S. 408 (2003)
  - id: torts-damages-totaled-car
    kind: mcq
    prompt: >-
      A careless driver destroys a client's eight-year-old car. What is the usual measure of damages
      for the car itself?
    options:
      - Its market value just before the crash
      - The price of a new car of the same make and model
      - Its original purchase price
      - The balance of the car loan
    answer: Its market value just before the crash
    explanation: >-
      The owner of destroyed property recovers its value at the time of the loss. The price of
      a new car would leave the owner better off than before.
    authority: Common law, majority rule
  - id: torts-damages-student-hand
    kind: mcq
    prompt: >-
      A dental student with no job or earnings history suffers a permanent hand injury that ends
      her planned career. Which item of damages addresses that loss?
    options:
      - Loss of earning capacity
      - Reimbursement of medical expenses
      - Loss of consortium
      - Past lost wages
    answer: Loss of earning capacity
    explanation: >-
      A plaintiff may recover for a reduced ability to earn even if not employed when hurt. Past
      lost wages cover only pay actually missed.
    authority: Common law, majority rule
