id: ethics-client-relationship
areaId: ethics
title: Advertising, engagement and withdrawal
order: 10
isPremium: true
keyRules:
  - >-
    Lawyers may advertise in any medium as long as the message is not false or misleading.
  - >-
    Live person-to-person solicitation for profit is barred, except with lawyers, close contacts
    and routine business users of the service.
  - >-
    A lawyer may pay for advertising but generally may not pay anyone for a recommendation.
  - >-
    The client decides the objectives, including whether to settle, and the lawyer consults the
    client about the means.
  - >-
    When a representation ends, the lawyer gives notice, returns the client's papers and refunds
    unearned fees.
items:
  - id: ethics-client-relationship-solicitation
    kind: term
    prompt: Solicitation of clients
    answer: >-
      An offer of legal services aimed at a specific person known to need them in a particular
      matter.
    explanation: >-
      A billboard or website is advertising instead, because it addresses the general public.
    authority: ABA Model Rule 7.3(a)
  - id: ethics-client-relationship-runner
    kind: term
    prompt: Runner
    answer: A person paid to approach accident victims and steer them to a lawyer.
    explanation: Also called a capper, such a person commits a crime in many states.
    authority: ABA Model Rules 7.2(b) and 7.3(b)
  - id: ethics-client-relationship-commercial-speech
    kind: term
    prompt: Commercial speech
    answer: >-
      Expression that proposes a business transaction and receives limited First Amendment protection.
    explanation: Truthful lawyer advertising falls in this category.
    authority: Bates v. State Bar of Arizona, 433 U.S. 350 (1977)
  - id: ethics-client-relationship-referral-service
    kind: term
    prompt: Lawyer referral service
    answer: An organization that matches members of the public with suitable counsel.
    explanation: >-
      A lawyer may pay the usual charges of one that is nonprofit or approved by the regulator.
    authority: ABA Model Rule 7.2(b)(2)
  - id: ethics-client-relationship-limited-scope
    kind: term
    prompt: Limited-scope representation
    answer: An arrangement in which a lawyer handles only agreed parts of a matter.
    explanation: >-
      Also called unbundling, it must be reasonable and have the client's informed consent.
    authority: ABA Model Rule 1.2(c)
  - id: ethics-client-relationship-mandatory-withdrawal
    kind: term
    prompt: Mandatory withdrawal
    answer: >-
      A lawyer's required exit from a matter, as when continuing would break the law or the conduct
      rules.
    explanation: A health condition that materially impairs the lawyer's work also requires it.
    authority: ABA Model Rule 1.16(a)
  - id: ethics-client-relationship-permissive-withdrawal
    kind: term
    prompt: Permissive withdrawal
    answer: >-
      A lawyer's optional exit from a matter, for good cause or when the client will not be materially
      harmed.
    explanation: A client's insistence on a course that the lawyer finds repugnant is one ground.
    authority: ABA Model Rule 1.16(b)
  - id: ethics-client-relationship-prepaid-plan
    kind: term
    prompt: Prepaid legal service plan
    answer: >-
      An arrangement in which members pay in advance for access to lawyers when a need arises.
    explanation: >-
      Its operator may enroll members by live contact if they are not known to need help in a
      particular matter.
    authority: ABA Model Rule 7.3(e)
  - id: ethics-client-relationship-retaining-lien
    kind: term
    prompt: Retaining lien
    answer: A lawyer's claimed right to hold a client's papers until the bill is paid.
    explanation: Many states restrict it, especially when holding the file would harm the client.
    authority: ABA Model Rule 1.16(d)
  - id: ethics-client-relationship-implied-relationship
    kind: term
    prompt: Implied engagement
    answer: >-
      A professional tie that arises without an agreement when a person reasonably relies on a
      lawyer for legal help.
    explanation: Casual advice or a vague response to an inquiry can create one.
    authority: Common law, majority rule
  - id: ethics-client-relationship-advertise-prices
    kind: tf
    prompt: >-
      A state may ban lawyers from truthfully advertising their prices for routine services.
    answer: false
    explanation: >-
      Truthful advertising of routine legal services is protected by the First Amendment. States
      may regulate advertising that is false or misleading.
    authority: Bates v. State Bar of Arizona, 433 U.S. 350 (1977)
  - id: ethics-client-relationship-endorsement
    kind: tf
    prompt: >-
      Representing a client does not mean that the lawyer endorses the client's views or activities.
    answer: true
    explanation: >-
      The rule helps unpopular people and causes find counsel. It applies to appointed and retained
      lawyers alike.
    authority: ABA Model Rule 1.2(b)
  - id: ethics-client-relationship-cause-to-fire
    kind: tf
    prompt: A client needs good cause to discharge a privately retained lawyer.
    answer: false
    explanation: >-
      A client may discharge a lawyer at any time, with or without cause. The client remains liable
      for fees already earned.
    authority: ABA Model Rule 1.16, cmt. 4
  - id: ethics-client-relationship-responsible-name
    kind: tf
    prompt: >-
      Under the ABA Model Rules, an advertisement must give the name and contact information of
      a lawyer or firm responsible for it.
    answer: true
    explanation: >-
      The requirement tells the public and regulators who stands behind the message. It applies
      in every medium.
    authority: ABA Model Rule 7.2(d)
  - id: ethics-client-relationship-free-services
    kind: tf
    prompt: >-
      The ABA Model Rules' ban on live solicitation does not apply when a lawyer offers free help
      with no motive of financial gain.
    answer: true
    explanation: >-
      The ban applies when a significant motive is the lawyer's or the firm's gain. Coercion and
      harassment remain forbidden even for free services.
    authority: ABA Model Rule 7.3(b)-(c)
  - id: ethics-client-relationship-hospital-visit
    kind: mcq
    prompt: >-
      A lawyer sends a paralegal to a hospital to offer the firm's paid services to a stranger
      injured in a crash. Is this proper under the ABA Model Rules?
    options:
      - No, it is live solicitation made on the lawyer's behalf
      - Yes, because the ban applies only to contact by lawyers
      - Yes, if everything the paralegal says is true
      - No, unless the paralegal discloses her nonlawyer status
    answer: No, it is live solicitation made on the lawyer's behalf
    explanation: >-
      In-person solicitation for gain is barred because of the pressure it puts on a vulnerable
      person. Truthfulness does not cure it, and a lawyer cannot avoid the rule by sending staff.
    authority: ABA Model Rules 7.3(b) and 8.4(a)
  - id: ethics-client-relationship-targeted-letter
    kind: mcq
    prompt: >-
      A firm mails truthful, low-key letters offering its services to homeowners named in foreclosure
      filings. None has asked not to be contacted. How do the ABA Model Rules treat the letters?
    options:
      - As barred, because the firm's motive is financial
      - As barred, because they target people known to need a lawyer
      - As permitted, because a letter is not live contact
      - As permitted only if sent to former clients
    answer: As permitted, because a letter is not live contact
    explanation: >-
      Targeted mail is solicitation, but a reader can set it aside, so it is allowed. States may
      add labeling rules or waiting periods.
    authority: ABA Model Rule 7.3; Shapero v. Kentucky Bar Ass'n, 486 U.S. 466 (1988)
  - id: ethics-client-relationship-phone-call
    kind: mcq
    prompt: >-
      Under the ABA Model Rules, whom may a lawyer telephone, uninvited, to offer paid services
      for a known legal problem?
    options:
      - A widow identified from an obituary
      - A former client of the lawyer
      - A stranger named in an accident report
      - A tenant named in an eviction filing
    answer: A former client of the lawyer
    explanation: >-
      Live contact is allowed with someone who has a prior professional relationship with the
      lawyer. Finding a stranger's name in a public record creates no such relationship.
    authority: ABA Model Rule 7.3(b)(2)
  - id: ethics-client-relationship-tow-driver
    kind: mcq
    prompt: >-
      A firm offers a tow truck driver $100 for each accident victim he sends its way. Is this
      allowed under the ABA Model Rules?
    options:
      - Yes, because $100 is a nominal gift
      - No, because it pays for recommending the firm
      - Yes, if the clients are told about the payment
      - No, because the payment is not a percentage of the fee
    answer: No, because it pays for recommending the firm
    explanation: >-
      A lawyer may not give anything of value for a recommendation. The exception for nominal
      thank-you gifts does not cover a payment promised in exchange for referrals.
    authority: ABA Model Rule 7.2(b)
  - id: ethics-client-relationship-undefeated
    kind: mcq
    prompt: >-
      A lawyer's advertisement says, "Never lost a jury trial." The lawyer has never tried a case
      to a jury. How do the ABA Model Rules treat the statement?
    options:
      - As proper, because it promises no result
      - As misleading, because it omits a fact needed to understand it
      - As proper, because it is literally true
      - As barred, because ads may not mention results
    answer: As misleading, because it omits a fact needed to understand it
    explanation: >-
      A true statement is misleading if it leaves out a fact needed to keep the whole from deceiving.
      Past results may be advertised when presented fairly.
    authority: ABA Model Rule 7.1
  - id: ethics-client-relationship-specialist
    kind: mcq
    prompt: >-
      A lawyer who handles mostly tax matters holds no specialty certification. Which website
      statement violates the ABA Model Rules?
    options:
      - '"Tax is our main field of practice"'
      - '"Certified specialist in tax law"'
      - '"We concentrate on tax disputes with the IRS"'
      - '"Practice limited to tax law"'
    answer: '"Certified specialist in tax law"'
    explanation: >-
      A lawyer may claim certification only if an approved organization granted it and is named.
      Truthfully describing one's fields of practice is allowed.
    authority: ABA Model Rule 7.2(c)
  - id: ethics-client-relationship-low-offer
    kind: mcq
    prompt: >-
      Opposing counsel makes a first settlement offer that the lawyer considers far too low. The
      client has given no instructions about offers. What must the lawyer do?
    options:
      - Make a counteroffer before involving the client
      - Promptly tell the client and let the client decide
      - Tell the client only if the offer is put in writing
      - Reject it and mention it in the next status report
    answer: Promptly tell the client and let the client decide
    explanation: >-
      Whether to settle is the client's decision, so the client must hear of the offer. The lawyer
      may recommend rejecting it but may not decide alone.
    authority: ABA Model Rules 1.2(a) and 1.4(a)
  - id: ethics-client-relationship-criminal-decisions
    kind: mcq
    prompt: In a criminal case, which decision belongs to the client under the ABA Model Rules?
    options:
      - Which objections to make
      - How to cross-examine the arresting officer
      - Which cases to cite in a brief
      - Whether to waive a jury trial
    answer: Whether to waive a jury trial
    explanation: >-
      The client decides on the plea, whether to waive a jury and whether to testify. Tactical
      matters such as objections are ordinarily left to the lawyer.
    authority: ABA Model Rule 1.2(a)
  - id: ethics-client-relationship-proposed-conduct
    kind: mcq
    prompt: >-
      A client asks about a plan that the lawyer knows would be tax fraud. What may the lawyer
      do?
    options:
      - Suggest ways to make the plan harder to detect
      - Draft the papers after giving a written warning
      - Explain its legal consequences
      - Have a paralegal draft the papers instead
    answer: Explain its legal consequences
    explanation: >-
      A lawyer may discuss the consequences of any proposed conduct but may not counsel or assist
      a crime or fraud. A written warning does not permit the lawyer to help.
    authority: ABA Model Rule 1.2(d)
  - id: ethics-client-relationship-unpaid-bills
    kind: mcq
    prompt: >-
      A client in a pending lawsuit has stopped paying despite a clear warning that the lawyer
      will withdraw. The court's rules require leave to withdraw. What may the lawyer do?
    options:
      - Stop all work until the account is brought current
      - Nothing, since nonpayment is not a ground for withdrawal
      - Seek leave and keep working in the meantime
      - Withdraw at once by sending the client a letter
    answer: Seek leave and keep working in the meantime
    explanation: >-
      Nonpayment after a warning is a permitted ground, but the lawyer must follow the tribunal's
      rules. Until released, the lawyer owes the client full diligence.
    authority: ABA Model Rule 1.16(b)(5), (c)
  - id: ethics-client-relationship-file-request
    kind: mcq
    prompt: >-
      A client who has paid in full changes firms a month before a hearing and asks for her file.
      What should the first firm do?
    options:
      - Promptly hand over the papers to which she is entitled
      - Release the file once she signs a waiver of all claims against the firm
      - Release the file only under subpoena
      - Hold the file until the hearing is over
    answer: Promptly hand over the papers to which she is entitled
    explanation: >-
      A departing lawyer must take reasonable steps to protect the client, including surrendering
      her papers. The file may not be used as leverage for a release.
    authority: ABA Model Rule 1.16(d)
  - id: ethics-client-relationship-protective-action
    kind: mcq
    prompt: >-
      A lawyer reasonably believes that a client with advanced dementia cannot protect herself
      and is about to lose her savings to a swindler. What do the ABA Model Rules allow?
    options:
      - Reasonably necessary protective steps, such as consulting her family
      - No action unless she gives informed consent
      - Only withdrawal from the representation
      - Taking personal control of her accounts
    answer: Reasonably necessary protective steps, such as consulting her family
    explanation: >-
      A lawyer may take protective action for a client with decision-making limitations, called
      diminished capacity before 2026, who faces substantial harm and cannot act in her own interest.
      Her consent is not required, but the lawyer should intrude no more than necessary.
    authority: ABA Model Rule 1.14
  - id: ethics-client-relationship-cross-referrals
    kind: mcq
    prompt: >-
      A lawyer and an accountant agree to refer clients to each other, with no money changing
      hands. What do the ABA Model Rules require?
    options:
      - That the deal be nonexclusive and that referred clients be told of it
      - That the accountant work under the lawyer's supervision
      - That the deal be exclusive and in writing
      - That the deal be filed with the state bar
    answer: That the deal be nonexclusive and that referred clients be told of it
    explanation: >-
      A reciprocal referral agreement is allowed if it is not exclusive and the client is informed.
      Exclusivity would keep the lawyer from sending a client to the best person for the job.
    authority: ABA Model Rule 7.2(b)(4)
  - id: ethics-client-relationship-noncompete
    kind: mcq
    prompt: >-
      A firm asks a new associate lawyer to promise not to practice law in the county for two
      years after leaving. Is the term proper under the ABA Model Rules?
    options:
      - Yes, because its time and area are reasonable
      - Yes, if the associate is paid for the promise
      - No, because the maximum period is one year
      - No, because it restricts the right to practice and clients' choice of counsel
    answer: No, because it restricts the right to practice and clients' choice of counsel
    explanation: >-
      Lawyers may not make employment agreements that restrict later practice, apart from terms
      about retirement benefits. The reasonableness test used for other occupations does not apply.
    authority: ABA Model Rule 5.6(a)
  - id: ethics-client-relationship-appointment
    kind: mcq
    prompt: >-
      A court appoints a lawyer to represent an indigent defendant. Which is good cause to ask
      to be excused under the ABA Model Rules?
    options:
      - The case would conflict with duties to a current client
      - The lawyer expects the defendant to be convicted
      - The defendant is unpopular in the community
      - The appointment pays somewhat less than the lawyer's usual rate
    answer: The case would conflict with duties to a current client
    explanation: >-
      A lawyer may seek to avoid an appointment that would violate the conduct rules. Lower pay
      is good cause only when it would be an unreasonable financial burden.
    authority: ABA Model Rule 6.2
  - id: ethics-client-relationship-practice-sale
    kind: mcq
    prompt: >-
      A retiring lawyer sells her entire practice to another firm. Under the ABA Model Rules,
      what are her clients entitled to?
    options:
      - A share of the price paid for the practice
      - A refund of the fees that she has already earned
      - Written notice of the sale and their options
      - A veto over the sale of the practice
    answer: Written notice of the sale and their options
    explanation: >-
      Clients must be told of the sale and of their right to take their files elsewhere. Each
      controls his or her own matter but cannot block the sale.
    authority: ABA Model Rule 1.17(c)
