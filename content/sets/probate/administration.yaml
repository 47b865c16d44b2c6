id: probate-administration
areaId: probate
title: Estate administration
order: 3
isPremium: true
keyRules:
  - >-
    An estate is opened where the decedent was domiciled, and land in another state usually needs
    a proceeding there.
  - >-
    The personal representative is a fiduciary who collects the assets, pays valid claims and
    distributes the rest.
  - >-
    Known or reasonably ascertainable creditors are entitled to actual notice, not just publication.
  - >-
    When assets run short, residuary gifts are reduced first, then general gifts, then specific
    ones.
  - >-
    A gift to someone who dies before the testator lapses unless the will or an antilapse statute
    supplies a substitute.
items:
  - id: probate-administration-executor
    kind: term
    prompt: Executor
    answer: The person named in a will, and appointed by the court, to settle the estate.
    explanation: The Uniform Probate Code uses the broader label personal representative.
    authority: Law of estate administration
  - id: probate-administration-administrator
    kind: term
    prompt: Administrator
    answer: The person whom a court appoints to settle the estate of someone who left no will.
    explanation: Statutes rank who may serve, usually starting with the spouse.
    authority: Law of estate administration
  - id: probate-administration-letters-testamentary
    kind: term
    prompt: Letters testamentary
    answer: The court document that proves the authority of the fiduciary named in a will.
    explanation: Banks ask for a certified copy before releasing funds.
    authority: Law of estate administration
  - id: probate-administration-ancillary-probate
    kind: term
    prompt: Ancillary probate
    answer: A secondary proceeding in another state where the decedent owned property.
    explanation: It is most often needed for out-of-state land.
    authority: Law of estate administration
  - id: probate-administration-ademption
    kind: term
    prompt: Ademption
    answer: The failure of a gift because the item is no longer in the estate at death.
    explanation: It applies to gifts of particular property, not to general gifts of money.
    authority: Law of wills, majority rule
  - id: probate-administration-abatement
    kind: term
    prompt: Abatement
    answer: The reduction of gifts under a will when assets cannot cover all debts and gifts.
    explanation: Gifts in the same class are reduced proportionally.
    authority: Uniform Probate Code § 3-902
  - id: probate-administration-lapse
    kind: term
    prompt: Lapse
    answer: The failure of a gift because its recipient died before the testator.
    explanation: Naming an alternate taker prevents the problem.
    authority: Law of wills, majority rule
  - id: probate-administration-specific-devise
    kind: term
    prompt: Specific devise
    answer: A gift by will of a particular, identified item of property.
    explanation: '"My grandfather''s watch" is one, while "$5,000" is a general gift.'
    authority: Law of wills, majority rule
  - id: probate-administration-demonstrative-legacy
    kind: term
    prompt: Demonstrative legacy
    answer: A gift by will of a sum of money, payable first from a named source.
    explanation: If the source falls short, the balance comes from general assets.
    authority: Law of wills, majority rule
  - id: probate-administration-inventory
    kind: term
    prompt: Inventory
    answer: A list of a decedent's probate assets and their values at death.
    explanation: Paralegals often prepare it from statements, deeds and appraisals.
    authority: Uniform Probate Code § 3-706
  - id: probate-administration-children-owe-debts
    kind: tf
    prompt: >-
      Adult children are personally liable for the credit card debts that a parent's estate cannot
      pay.
    answer: false
    explanation: >-
      The debts are claims against the estate. A child who did not cosign or guarantee them owes
      nothing from personal funds.
    authority: Law of estate administration
  - id: probate-administration-declining-to-serve
    kind: tf
    prompt: A person nominated in a will to settle the estate may decline to serve.
    answer: true
    explanation: >-
      No one can be forced into the office. The court then turns to the named alternate or the
      next person with priority.
    authority: Uniform Probate Code § 3-203
  - id: probate-administration-will-avoids-probate
    kind: tf
    prompt: Having a valid will keeps a person's estate out of probate.
    answer: false
    explanation: >-
      Probate is the process that proves a will and gives it effect. Property avoids probate through
      devices such as trusts, survivorship and beneficiary designations.
    authority: Law of estate administration
  - id: probate-administration-small-estates
    kind: tf
    prompt: >-
      Most states offer a simplified procedure, such as collection by affidavit, for small estates.
    answer: true
    explanation: The dollar ceiling varies by state. It spares the successors a full administration.
    authority: Uniform Probate Code § 3-1201
  - id: probate-administration-beneficiary-serving
    kind: tf
    prompt: >-
      A person who receives a gift under a will is disqualified from serving as personal representative.
    answer: false
    explanation: >-
      Beneficiaries commonly serve, and a spouse or child is the usual choice. They must still
      treat the other beneficiaries fairly.
    authority: Uniform Probate Code § 3-203
  - id: probate-administration-where-to-open
    kind: mcq
    prompt: >-
      A woman whose permanent home was in Ohio signed her will in Indiana and died on vacation
      in Florida. Her only child lives in Texas. Where should the main probate be opened?
    options:
      - Indiana
      - Ohio
      - Texas
      - Florida
    answer: Ohio
    explanation: >-
      The main proceeding belongs at the decedent's domicile. The place of death does not control.
    authority: Uniform Probate Code § 3-201
  - id: probate-administration-pay-for-services
    kind: mcq
    prompt: >-
      A decedent's nephew spends a year settling the estate as personal representative. The will
      says nothing about his pay. Under the Uniform Probate Code, what may he receive for the
      work?
    options:
      - Only the amount that all the heirs approve
      - A fixed five percent of the probate estate
      - Nothing, because a relative is presumed to serve for free
      - Reasonable compensation for the services that he performed
    answer: Reasonable compensation for the services that he performed
    explanation: >-
      A personal representative, whether or not a relative, is entitled to reasonable compensation
      and may choose to waive it. Some states use a percentage schedule, but the Uniform Probate
      Code does not.
    authority: Uniform Probate Code § 3-719
  - id: probate-administration-insolvent-estate
    kind: mcq
    prompt: >-
      An estate cannot pay all its claims. Under the Uniform Probate Code, which is paid first?
    options:
      - Costs of administration
      - Medical bills of the last illness
      - Reasonable funeral expenses
      - Credit card balances
    answer: Costs of administration
    explanation: >-
      Administration expenses come first, since no one would otherwise settle the estate. Funeral
      expenses rank next.
    authority: Uniform Probate Code § 3-805
  - id: probate-administration-debts-reduce-gifts
    kind: mcq
    prompt: >-
      A will gives a ring to a niece, $20,000 to a friend and the residue to a son. It is silent
      about debts. Whose gift is used first to pay them?
    options:
      - The son's
      - All three, in proportion to value
      - The niece's
      - The friend's
    answer: The son's
    explanation: >-
      The residue abates before general gifts, and specific gifts abate last. Proportional reduction
      applies only within one class.
    authority: Uniform Probate Code § 3-902
  - id: probate-administration-sold-sailboat
    kind: mcq
    prompt: >-
      A will leaves "my sailboat" to a nephew. The testator sells the boat, spends the money on
      travel and dies years later. Under the traditional rule, what does the nephew get?
    options:
      - A similar boat bought by the estate
      - The price for which the boat sold
      - The boat's value at the date of death
      - Nothing in place of the boat
    answer: Nothing in place of the boat
    explanation: >-
      A specific gift is adeemed when the item is not in the estate. The traditional rule does
      not substitute its value.
    authority: Law of wills, majority rule
  - id: probate-administration-sister-dies-first
    kind: mcq
    prompt: >-
      A will leaves $30,000 to the testator's sister and the residue to a charity. The sister
      dies first, leaving a husband and a daughter. Under the Uniform Probate Code, who takes
      the $30,000?
    options:
      - The beneficiaries of the sister's will
      - The sister's daughter
      - The charity
      - The sister's husband
    answer: The sister's daughter
    explanation: >-
      The antilapse statute substitutes the descendants of a close relative. The gift does not
      pass through the sister's estate or to her husband.
    authority: Uniform Probate Code § 2-603
  - id: probate-administration-friend-dies-first
    kind: mcq
    prompt: >-
      A will leaves $10,000 to an unrelated friend and the residue to the testator's brother.
      The friend dies first, leaving a son. In most states, who takes the $10,000?
    options:
      - The friend's son
      - The friend's estate
      - The testator's heirs by intestacy
      - The brother, as residuary beneficiary
    answer: The brother, as residuary beneficiary
    explanation: >-
      Most antilapse statutes cover only gifts to relatives, so the friend's son is not substituted.
      The failed gift falls into the residue.
    authority: Uniform Probate Code §§ 2-603, 2-604
  - id: probate-administration-buying-estate-car
    kind: mcq
    prompt: >-
      A personal representative quietly buys the estate's car for herself at a fair price. Neither
      the will nor the court authorized it. What may a beneficiary who did not consent do?
    options:
      - Nothing, since the price was fair
      - Ask the court to set the sale aside
      - Object only if the estate is insolvent
      - Claim the car without refunding the price
    answer: Ask the court to set the sale aside
    explanation: >-
      A fiduciary's purchase from the estate is voidable unless it was authorized or consented
      to. A fair price does not cure the conflict.
    authority: Uniform Probate Code § 3-713
  - id: probate-administration-refund-check
    kind: mcq
    prompt: >-
      A personal representative receives a $3,000 refund check payable to the decedent. Where
      should it be deposited?
    options:
      - In the law firm's operating account
      - In a separate account in the estate's name
      - In the main beneficiary's account
      - In her own account, with a ledger entry
    answer: In a separate account in the estate's name
    explanation: >-
      Estate money must be kept apart from everyone else's. Careful records do not excuse commingling
      it with her own.
    authority: Law of estate administration
  - id: probate-administration-no-named-fiduciary
    kind: mcq
    prompt: >-
      A valid will names one executor, who has died, and no alternate. Whom does the court appoint?
    options:
      - An administrator with the will annexed
      - A guardian ad litem
      - A testamentary trustee
      - An administrator de bonis non
    answer: An administrator with the will annexed
    explanation: >-
      That fiduciary, also called an administrator c.t.a., carries out a will that lacks an executor.
      An administrator de bonis non finishes an administration that someone else began.
    authority: Law of estate administration
  - id: probate-administration-early-distribution
    kind: mcq
    prompt: >-
      A personal representative hands out all the assets while a timely, valid claim that he knows
      of is unpaid. What does he risk?
    options:
      - Invalidation of the will
      - Nothing, once the assets are gone
      - Only the loss of his fee
      - Personal liability to the creditor
    answer: Personal liability to the creditor
    explanation: >-
      Claims come before gifts, and a fiduciary answers for loss caused by ignoring that order.
      His exposure is not capped at his fee.
    authority: Uniform Probate Code § 3-712
  - id: probate-administration-protection-against-loss
    kind: mcq
    prompt: >-
      What protects beneficiaries financially if a personal representative steals from the estate
      and cannot repay?
    options:
      - A homestead allowance
      - A self-proving affidavit
      - A surety bond
      - A spendthrift clause
    answer: A surety bond
    explanation: >-
      The surety pays losses caused by the fiduciary's misconduct, up to the bond's amount. A
      spendthrift clause shields a trust interest from the beneficiary's own creditors.
    authority: Law of estate administration
  - id: probate-administration-uncontested-opening
    kind: mcq
    prompt: >-
      Under the Uniform Probate Code, an uncontested will is admitted by the registrar on an application,
      without a hearing. What is this procedure?
    options:
      - Informal probate
      - Supervised administration
      - Probate in solemn form
      - Formal testacy
    answer: Informal probate
    explanation: >-
      Informal probate is an administrative step. A formal testacy proceeding is litigation before
      a judge, after notice.
    authority: Uniform Probate Code § 3-302
  - id: probate-administration-closing-report
    kind: mcq
    prompt: >-
      Before discharge, a personal representative reports all receipts, payments and proposed
      distributions. What is this report?
    options:
      - The inventory
      - The final accounting
      - The petition for probate
      - The notice to creditors
    answer: The final accounting
    explanation: >-
      The accounting traces everything that came in and went out. The inventory shows only what
      the estate held at the start.
    authority: Law of estate administration
  - id: probate-administration-rent-after-death
    kind: mcq
    prompt: >-
      An estate collects substantial rent and dividends during the year after the death. Which
      federal return reports that income?
    options:
      - Form 1041
      - Form 706
      - The decedent's final Form 1040
      - Form 709
    answer: Form 1041
    explanation: >-
      An estate is a separate taxpayer and files a fiduciary income tax return. The final Form
      1040 covers income only through the date of death.
    authority: 26 U.S.C. § 6012(a)(3)
  - id: probate-administration-holder-of-will
    kind: mcq
    prompt: >-
      A daughter finds her late father's will and dislikes its terms. Another beneficiary asks
      her to produce it. What must she do?
    options:
      - Deliver it promptly so that it can be probated
      - Return it to the witnesses who signed it
      - Hold it until the claims period has run
      - Produce it only if she is named executor
    answer: Deliver it promptly so that it can be probated
    explanation: >-
      A person with custody of a will must deliver it to the court or to someone who can have
      it probated. The duty does not depend on being the executor.
    authority: Uniform Probate Code § 2-516
