id: probate-planning
areaId: probate
title: Nonprobate, incapacity and tax planning
order: 5
isPremium: true
keyRules:
  - >-
    Survivorship property and assets with a living designated beneficiary pass outside the will.
  - A durable power of attorney survives the principal's incapacity but ends at death.
  - >-
    Advance directives state a patient's treatment wishes or name someone to make medical decisions.
  - >-
    The federal gross estate includes many nonprobate assets, but transfers to a citizen spouse
    or a charity are deductible.
  - >-
    Inherited property generally takes a basis equal to its value at death, while a lifetime gift
    keeps the donor's basis.
items:
  - id: probate-planning-durable-power
    kind: term
    prompt: Durable power of attorney
    answer: >-
      A grant of authority over one's finances that stays effective after one loses capacity.
    explanation: It often makes a court proceeding unnecessary.
    authority: Uniform Power of Attorney Act
  - id: probate-planning-living-will
    kind: term
    prompt: Living will
    answer: A document that states a person's own wishes about life-sustaining treatment.
    explanation: Despite its name, it disposes of no property.
    authority: State advance directive statutes
  - id: probate-planning-health-care-proxy
    kind: term
    prompt: Health care proxy
    answer: A document that names an agent to make medical decisions for a patient who cannot.
    explanation: It covers situations that written instructions did not foresee.
    authority: State advance directive statutes
  - id: probate-planning-conservator
    kind: term
    prompt: Conservator
    answer: A person appointed by a court to manage the property of someone unable to do so.
    explanation: Some states call this role guardian of the estate.
    authority: Uniform Probate Code art. V
  - id: probate-planning-pod-account
    kind: term
    prompt: Payable-on-death account
    answer: A bank deposit that goes directly to a named beneficiary when its owner dies.
    explanation: The beneficiary has no rights in it while the owner lives.
    authority: Uniform Probate Code art. VI
  - id: probate-planning-gross-estate
    kind: term
    prompt: Gross estate
    answer: The value of all the property counted for federal tax at death, before deductions.
    explanation: It is often much larger than the property that passes through probate.
    authority: 26 U.S.C. § 2031
  - id: probate-planning-marital-deduction
    kind: term
    prompt: Marital deduction
    answer: The transfer tax allowance for property that passes to a spouse.
    explanation: >-
      It defers tax until the second spouse dies, and it generally requires that the recipient
      be a U.S. citizen.
    authority: 26 U.S.C. §§ 2056, 2523
  - id: probate-planning-annual-exclusion
    kind: term
    prompt: Annual exclusion
    answer: >-
      The amount that a donor may give each recipient every year without making a taxable gift.
    explanation: It applies only to gifts of present interests.
    authority: 26 U.S.C. § 2503(b)
  - id: probate-planning-stepped-up-basis
    kind: term
    prompt: Stepped-up basis
    answer: >-
      The resetting of an inherited asset's tax cost to its higher value at the owner's death.
    explanation: It erases the taxable gain that built up during the owner's life.
    authority: 26 U.S.C. § 1014(a)
  - id: probate-planning-gift-causa-mortis
    kind: term
    prompt: Gift causa mortis
    answer: A revocable transfer of personal property made in expectation of imminent death.
    explanation: It fails if the donor recovers.
    authority: Common law, majority rule
  - id: probate-planning-inheritance-as-income
    kind: tf
    prompt: >-
      A cash inheritance is included in the recipient's gross income for federal income tax.
    answer: false
    explanation: >-
      Gifts and inheritances are excluded from gross income. Income that the money later earns
      is taxable.
    authority: 26 U.S.C. § 102
  - id: probate-planning-who-pays-gift-tax
    kind: tf
    prompt: The donor, not the recipient, is primarily liable for any federal gift tax.
    answer: true
    explanation: >-
      The tax is imposed on the person who makes the transfer. The recipient can be pursued only
      if the donor does not pay.
    authority: 26 U.S.C. § 2502(c)
  - id: probate-planning-principal-keeps-control
    kind: tf
    prompt: >-
      A competent person who signs a power of attorney gives up the right to manage the covered
      property.
    answer: false
    explanation: >-
      The agent's authority is added to the principal's own. A competent principal may keep acting
      and may revoke the power.
    authority: Uniform Power of Attorney Act
  - id: probate-planning-tod-deed
    kind: tf
    prompt: >-
      In a state that allows transfer-on-death deeds, the owner may sell the land without the
      named beneficiary's consent.
    answer: true
    explanation: >-
      The deed gives the beneficiary no interest during the owner's life. The owner may also revoke
      it.
    authority: Uniform Real Property Transfer on Death Act
  - id: probate-planning-excess-gift
    kind: tf
    prompt: >-
      A donor must pay federal gift tax as soon as a year's gifts to one person exceed the annual
      exclusion.
    answer: false
    explanation: >-
      The excess must be reported, but it first uses up the donor's lifetime exemption. Tax is
      due only when that is exhausted.
    authority: 26 U.S.C. § 2505
  - id: probate-planning-policy-versus-will
    kind: mcq
    prompt: >-
      A life insurance policy names the insured's sister. His later will leaves "my life insurance"
      to his son. In most states, who gets the proceeds?
    options:
      - The sister and the son equally
      - The son
      - The residuary beneficiary
      - The sister
    answer: The sister
    explanation: >-
      The proceeds pass under the contract. A beneficiary is changed by following the policy's
      procedure, not by will.
    authority: Majority rule
  - id: probate-planning-sorting-assets
    kind: mcq
    prompt: Which of a decedent's assets is part of the probate estate?
    options:
      - A house held in joint tenancy with her living son
      - Her share of land held as a tenant in common
      - An IRA payable to her living daughter
      - Stock titled in her living trust
    answer: Her share of land held as a tenant in common
    explanation: >-
      A tenant in common's share has no survivorship feature, so it passes by will or intestacy.
      The joint tenancy house goes directly to the survivor.
    authority: Law of succession
  - id: probate-planning-agent-after-death
    kind: mcq
    prompt: >-
      A daughter holds her father's durable power of attorney. Knowing that he died yesterday,
      she wants to use it to pay his bills. May she?
    options:
      - No, because her authority ended at his death
      - Yes, because the power is durable
      - Yes, until an executor is appointed
      - No, unless the bills predate his death
    answer: No, because her authority ended at his death
    explanation: >-
      An ordinary power of attorney, durable or not, ends when the principal dies. "Durable" means
      only that it survives incapacity.
    authority: Uniform Power of Attorney Act § 110
  - id: probate-planning-delayed-authority
    kind: mcq
    prompt: >-
      A client wants her agent to have no authority unless a physician certifies that she is incapacitated.
      What kind of power of attorney fits?
    options:
      - Coupled with an interest
      - Springing
      - Immediate and general
      - Nondurable
    answer: Springing
    explanation: >-
      A springing power takes effect on a stated future event. A nondurable power would end at
      the very moment that she needs it.
    authority: Uniform Power of Attorney Act § 109
  - id: probate-planning-too-late-to-sign
    kind: mcq
    prompt: >-
      A man with advanced dementia cannot understand documents and has done no planning. His daughter
      needs authority to sell his house. What is the proper route?
    options:
      - Opening a probate of his will
      - Having him sign a power of attorney
      - Petitioning a court to appoint a conservator
      - Signing the deed as his next of kin
    answer: Petitioning a court to appoint a conservator
    explanation: >-
      Only a court can now grant authority over his property. A power of attorney requires capacity
      when it is signed.
    authority: Uniform Probate Code art. V
  - id: probate-planning-agent-making-gifts
    kind: mcq
    prompt: >-
      An agent under a general power of attorney wants to give the principal's money to the principal's
      grandchildren. Under the Uniform Power of Attorney Act, what is required?
    options:
      - Only the agent's good faith
      - The consent of the principal's heirs
      - A physician's letter confirming the incapacity
      - An express grant of authority to make gifts
    answer: An express grant of authority to make gifts
    explanation: >-
      Making gifts is among the powers that must be granted expressly. General authority and good
      faith are not enough.
    authority: Uniform Power of Attorney Act § 201
  - id: probate-planning-patient-disagrees
    kind: mcq
    prompt: >-
      A patient who has capacity refuses surgery. The agent named in her health care directive
      wants it done. Whose decision controls?
    options:
      - The named agent's
      - The attending surgeon's
      - The patient's
      - The hospital ethics committee's
    answer: The patient's
    explanation: >-
      A patient with capacity makes her own decisions. The agent speaks for her when she cannot.
    authority: State advance directive statutes
  - id: probate-planning-owned-policy
    kind: mcq
    prompt: >-
      A decedent owned a policy on her own life, payable to her son. How are the proceeds treated?
    options:
      - Outside both the probate estate and the gross estate
      - Inside both the probate estate and the gross estate
      - Outside the probate estate but inside the federal gross estate
      - Inside the probate estate but outside the gross estate
    answer: Outside the probate estate but inside the federal gross estate
    explanation: >-
      The proceeds pass by contract, but her incidents of ownership bring them into the gross
      estate. Avoiding probate is not the same as avoiding tax.
    authority: 26 U.S.C. § 2042
  - id: probate-planning-return-deadline
    kind: mcq
    prompt: >-
      When a federal estate tax return is required, how long after the death is it due, without
      an extension?
    options:
      - Six months
      - Twelve months
      - Ninety days
      - Nine months
    answer: Nine months
    explanation: Form 706 is due nine months after death. Six months is the alternate valuation
      date.
    authority: 26 U.S.C. § 6075(a)
  - id: probate-planning-gifted-stock
    kind: mcq
    prompt: >-
      A mother bought stock for $10,000 and gives it to her son when it is worth $50,000. No gift
      tax is paid. He sells it for $50,000 while she is alive. What is his gain?
    options:
      - $10,000
      - $50,000
      - $40,000
      - $0
    answer: $40,000
    explanation: >-
      A lifetime gift carries over the donor's $10,000 basis. His gain would have been zero had
      he inherited the stock at that value.
    authority: 26 U.S.C. § 1015(a)
  - id: probate-planning-tuition-help
    kind: mcq
    prompt: >-
      A grandmother wants to cover a large tuition bill without making a taxable gift or using
      her annual exclusion. What should she do?
    options:
      - Reimburse the student afterward
      - Write "tuition" on a check to the student
      - Give the money to the student's parents
      - Pay the college directly
    answer: Pay the college directly
    explanation: >-
      Tuition paid straight to the school is excluded without limit. Money that passes through
      the student is an ordinary gift.
    authority: 26 U.S.C. § 2503(e)
  - id: probate-planning-unused-exemption
    kind: mcq
    prompt: >-
      A husband dies without using his federal estate tax exemption. What must happen for his
      widow to add it to her own?
    options:
      - His will must leave it to her expressly
      - Nothing, because it transfers automatically
      - His executor must elect portability on an estate tax return
      - She must claim it on her income tax return
    answer: His executor must elect portability on an estate tax return
    explanation: >-
      Portability depends on an election made on the first spouse's estate tax return. It is not
      automatic, even when no tax is due.
    authority: 26 U.S.C. § 2010(c)(5)
  - id: probate-planning-second-marriage
    kind: mcq
    prompt: >-
      A client wants his second wife to have all the income from his assets for life, his children
      to take what remains, and his estate to get the marital deduction. Which device fits?
    options:
      - An outright devise to the wife
      - A Crummey trust
      - A QTIP trust
      - A charitable lead trust
    answer: A QTIP trust
    explanation: >-
      A qualified terminable interest property trust earns the deduction while he chooses the
      final takers. An outright devise would let her leave the assets to anyone.
    authority: 26 U.S.C. § 2056(b)(7)
  - id: probate-planning-living-trust-tax
    kind: mcq
    prompt: >-
      A wealthy client moves all her assets into a revocable living trust. What is the effect
      on her federal gross estate?
    options:
      - The assets are still included in it
      - The assets are removed from it at once
      - Only the later growth is removed from it
      - The assets are removed from it after three years
    answer: The assets are still included in it
    explanation: >-
      Property that the decedent could take back is included in the gross estate. The passage
      of time does not matter while she keeps the power to revoke.
    authority: 26 U.S.C. § 2038
  - id: probate-planning-former-spouse-on-plan
    kind: mcq
    prompt: >-
      An employee divorces but leaves his former wife as beneficiary of his ERISA plan. A state
      statute revokes such designations on divorce. At his death, whom must the plan pay?
    options:
      - The former wife, because federal law preempts the statute
      - His estate, because the statute revoked the designation
      - His children, as his heirs
      - Whoever is named in his will
    answer: The former wife, because federal law preempts the statute
    explanation: >-
      ERISA requires the administrator to follow the plan documents and preempts the state rule.
      Clients should change designations after a divorce.
    authority: Egelhoff v. Egelhoff, 532 U.S. 141 (2001)
  - id: probate-planning-gift-to-minor
    kind: mcq
    prompt: >-
      An aunt wants to give stock to a ten-year-old, managed by an adult, with no trust document
      or court case. What fits?
    options:
      - A guardianship of the child's estate
      - A testamentary trust
      - A power of attorney signed by the child
      - A custodianship under the Uniform Transfers to Minors Act
    answer: A custodianship under the Uniform Transfers to Minors Act
    explanation: >-
      A custodian manages the property until the age that the statute sets. A guardianship of
      the estate requires a court appointment.
    authority: Uniform Transfers to Minors Act
