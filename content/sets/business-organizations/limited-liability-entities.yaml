id: business-organizations-limited-liability-entities
areaId: business-organizations
title: LLCs, LLPs and limited partnerships
order: 3
isPremium: true
keyRules:
  - An LLC, an LLP or a limited partnership exists only after a filing with the state.
  - >-
    Members of an LLC are not liable for its debts merely because they own or manage it, but they
    answer for their own wrongs and guaranties.
  - >-
    An LLC is managed by its members unless it chooses to have managers, and its operating agreement
    overrides most default rules.
  - >-
    In a limited partnership, general partners manage and are personally liable, while limited
    partners risk only their investment.
  - >-
    For federal tax, an LLC is by default disregarded if it has one owner and treated as a partnership
    if it has more.
items:
  - id: business-organizations-limited-liability-entities-llc
    kind: term
    prompt: Limited liability company
    answer: An unincorporated entity whose owners, called members, are shielded from its debts.
    explanation: It combines a corporation's liability protection with a partnership's flexibility.
    authority: ULLCA (2006) § 304
  - id: business-organizations-limited-liability-entities-articles-of-organization
    kind: term
    prompt: Articles of organization
    answer: The public document filed with the state to create an LLC.
    explanation: Some states call it a certificate of formation or a certificate of organization.
    authority: ULLCA (2006) § 201
  - id: business-organizations-limited-liability-entities-operating-agreement
    kind: term
    prompt: Operating agreement
    answer: The private contract that governs an LLC's internal affairs and its owners' rights.
    explanation: It does the work that bylaws and a shareholder agreement do in a corporation.
    authority: Uniform Limited Liability Company Act (ULLCA)
  - id: business-organizations-limited-liability-entities-manager-managed
    kind: term
    prompt: Manager-managed LLC
    answer: >-
      A company whose members have given control of ordinary business to designated persons.
    explanation: This structure suits a business with passive investors.
    authority: ULLCA (2006) § 407(c)
  - id: business-organizations-limited-liability-entities-limited-partnership
    kind: term
    prompt: Limited partnership
    answer: >-
      A firm with at least one personally liable managing owner and at least one shielded investor.
    explanation: It is common in real estate and investment funds.
    authority: Uniform Limited Partnership Act (ULPA)
  - id: business-organizations-limited-liability-entities-llp
    kind: term
    prompt: Limited liability partnership
    answer: >-
      A general partnership that has registered with the state to shield all of its partners from
      firm debts.
    explanation: Law and accounting firms often choose this form.
    authority: RUPA § 306(c)
  - id: business-organizations-limited-liability-entities-lllp
    kind: term
    prompt: LLLP
    answer: A limited partnership that has elected to shield its general partners too.
    explanation: >-
      The letters stand for limited liability limited partnership, a form that not every state
      offers.
    authority: ULPA (2001) § 404(c)
  - id: business-organizations-limited-liability-entities-charging-order
    kind: term
    prompt: Charging order
    answer: >-
      A court's direction that an owner's distributions from a firm be paid to that owner's judgment
      creditor.
    explanation: It protects the other owners by keeping the creditor out of the business itself.
    authority: ULLCA (2006) § 503
  - id: business-organizations-limited-liability-entities-pass-through
    kind: term
    prompt: Pass-through taxation
    answer: >-
      Treatment under which a firm's income is reported by its owners and not taxed to the firm.
    explanation: Partnerships, most LLCs and S corporations are treated this way.
    authority: 26 U.S.C. §§ 701, 1366
  - id: business-organizations-limited-liability-entities-series
    kind: term
    prompt: Series LLC
    answer: >-
      A company with internal divisions, each holding assets that are shielded from the others'
      debts.
    explanation: >-
      Where state law allows it, an investor might place each rental building in its own division.
    authority: State LLC statutes
  - id: business-organizations-limited-liability-entities-one-owner
    kind: tf
    prompt: An LLC must have at least two members.
    answer: false
    explanation: >-
      Every state allows a single-member LLC. It is a partnership that needs two or more owners.
    authority: ULLCA (2006) § 201
  - id: business-organizations-limited-liability-entities-entity-member
    kind: tf
    prompt: A corporation may be a member of an LLC.
    answer: true
    explanation: >-
      Members may be individuals or entities, including corporations, trusts and other LLCs. This
      is one way in which an LLC is more flexible than an S corporation.
    authority: ULLCA (2006) § 102
  - id: business-organizations-limited-liability-entities-public-agreement
    kind: tf
    prompt: >-
      In most states, an LLC's operating agreement must be filed with the secretary of state.
    answer: false
    explanation: >-
      The operating agreement is an internal document that the company keeps. Only the short formation
      document and later reports are filed.
    authority: Uniform Limited Liability Company Act (ULLCA)
  - id: business-organizations-limited-liability-entities-missed-meetings
    kind: tf
    prompt: >-
      Under the Uniform Limited Liability Company Act, failing to hold formal meetings is not
      a ground for making members liable for company debts.
    answer: true
    explanation: >-
      The act says that a failure to observe management formalities does not remove the shield.
      Misuse of the company, such as mixing its funds with a member's, still can.
    authority: ULLCA (2006) § 304(b)
  - id: business-organizations-limited-liability-entities-member-dies
    kind: tf
    prompt: >-
      Under modern LLC statutes, the death of one of several members automatically dissolves the
      company.
    answer: false
    explanation: >-
      Death dissociates that member, but the company continues. The estate ordinarily keeps the
      member's economic rights.
    authority: ULLCA (2006) §§ 602, 701
  - id: business-organizations-limited-liability-entities-choosing-a-form
    kind: mcq
    prompt: >-
      Three clients all want to manage their new shop, avoid personal liability, avoid tax at
      the entity level and keep formalities to a minimum. Which form best fits those goals?
    options:
      - A closely held C corporation
      - A limited partnership
      - A general partnership
      - A limited liability company
    answer: A limited liability company
    explanation: >-
      An LLC offers all owners a shield, a voice in management and pass-through taxation. A limited
      partnership would leave its general partner personally liable.
    authority: ULLCA (2006) §§ 304, 407
  - id: business-organizations-limited-liability-entities-unpaid-supplier
    kind: mcq
    prompt: >-
      A properly run LLC with two members fails, owing a supplier $80,000. Each member has paid
      in the promised $10,000 and guaranteed nothing. How much can the supplier collect from each
      member personally?
    options:
      - $80,000
      - Nothing
      - $40,000
      - $10,000
    answer: Nothing
    explanation: >-
      A company debt belongs to the company alone. The members lose the $10,000 that they invested
      but do not have to pay that sum again.
    authority: ULLCA (2006) § 304(a)
  - id: business-organizations-limited-liability-entities-member-driver
    kind: mcq
    prompt: >-
      A member of an LLC negligently injures a pedestrian while making a delivery for the company.
      The other member was not involved. Who is liable to the pedestrian?
    options:
      - The driving member alone
      - The LLC and the driving member
      - The LLC and both of its members
      - The LLC alone, because of the liability shield
    answer: The LLC and the driving member
    explanation: >-
      The shield does not protect a person from liability for his or her own tort, and the company
      answers for acts within its business. It does protect the other member, whose only connection
      is ownership.
    authority: ULLCA (2006) § 304; Restatement (Third) of Agency § 7.01
  - id: business-organizations-limited-liability-entities-bank-signature
    kind: mcq
    prompt: >-
      To get a loan for her LLC, the sole member signs a personal guaranty. The LLC defaults.
      What must the bank show to reach her own assets?
    options:
      - Only that the guaranty is enforceable
      - That she mixed company and personal funds
      - That the LLC has been formally dissolved
      - That the LLC was undercapitalized
    answer: Only that the guaranty is enforceable
    explanation: >-
      A guaranty is the member's own contract, so the liability shield is irrelevant. Commingling
      and thin capital matter only when a creditor without a guaranty asks the court to disregard
      the entity.
    authority: Common law, majority rule
  - id: business-organizations-limited-liability-entities-default-tax
    kind: mcq
    prompt: >-
      A domestic LLC has three members and has made no tax election. How is it classified for
      federal income tax?
    options:
      - As a disregarded entity
      - As a partnership
      - As an S corporation
      - As a C corporation
    answer: As a partnership
    explanation: >-
      A multimember LLC is a partnership for tax purposes unless it elects to be taxed as a corporation.
      Disregarded status is the default only for an LLC with one owner.
    authority: 26 C.F.R. § 301.7701-3(b)(1)
  - id: business-organizations-limited-liability-entities-silent-documents
    kind: mcq
    prompt: >-
      An LLC's formation document and operating agreement say nothing about management. Under
      the Uniform Limited Liability Company Act, who manages it?
    options:
      - The organizer who signed the filing
      - The members, voting by capital invested
      - A board that the members must elect
      - The members, each with an equal vote
    answer: The members, each with an equal vote
    explanation: >-
      An LLC is member-managed by default, and the uniform act gives each member equal rights.
      Some states weight votes by investment, but the uniform act does not.
    authority: ULLCA (2006) § 407(a), (b)
  - id: business-organizations-limited-liability-entities-passive-member
    kind: mcq
    prompt: >-
      In a manager-managed LLC, a member who is not a manager opens a competing business, using
      no company information. The operating agreement is silent. Under the uniform act, has she
      breached a fiduciary duty?
    options:
      - Yes, because she did not first give notice
      - Yes, because each member owes a duty of loyalty
      - No, because an LLC has no fiduciary duties
      - No, because those duties fall on the managers
    answer: No, because those duties fall on the managers
    explanation: >-
      In a manager-managed company, a member owes no fiduciary duty merely by being a member.
      She would owe a duty not to compete if the company were member-managed.
    authority: ULLCA (2006) § 409
  - id: business-organizations-limited-liability-entities-personal-creditor
    kind: mcq
    prompt: >-
      A creditor wins a judgment on a personal debt against one of an LLC's four members. Under
      the uniform act, what can the creditor reach through the company?
    options:
      - The distributions that would otherwise go to that member
      - That member's vote on company decisions
      - Any equipment that the member contributed
      - One-fourth of the company's bank account
    answer: The distributions that would otherwise go to that member
    explanation: >-
      The creditor's remedy is a charging order against the member's economic interest. The bank
      account and equipment belong to the company and not to any member.
    authority: ULLCA (2006) § 503
  - id: business-organizations-limited-liability-entities-name-check
    kind: mcq
    prompt: >-
      A client wants to form an LLC called "Harbor Bakery." Assuming that no similar name is on
      file, what should the paralegal flag about the name?
    options:
      - It needs a designator such as "LLC"
      - It needs "Inc." or "Corp." at the end
      - It needs the surname of at least one member
      - It needs a federal trademark registration
    answer: It needs a designator such as "LLC"
    explanation: >-
      The name must show that the business is a limited liability company, so that the public
      has notice. "Inc." would wrongly suggest a corporation.
    authority: Uniform Limited Liability Company Act (ULLCA)
  - id: business-organizations-limited-liability-entities-insolvent-payout
    kind: mcq
    prompt: >-
      The two members of an LLC vote to pay themselves all of its cash, knowing that it will then
      be unable to pay bills that are coming due. What is the consequence under the uniform act?
    options:
      - They are protected, because the vote was unanimous
      - They are personally liable to the company for the improper amount
      - The company is dissolved by operation of law
      - The company becomes a general partnership
    answer: They are personally liable to the company for the improper amount
    explanation: >-
      An LLC may not make a distribution that leaves it unable to pay its debts, and those who
      knowingly approve or receive one must repay it. Unanimous consent is no defense, because
      the rule protects creditors.
    authority: ULLCA (2006) §§ 405, 406
  - id: business-organizations-limited-liability-entities-investor-exposure
    kind: mcq
    prompt: >-
      A limited partner promised to contribute $50,000 and has paid $30,000. The limited partnership
      fails, owing $400,000. What is the most that the limited partner can still be required to
      pay?
    options:
      - $20,000
      - $400,000
      - Nothing
      - $50,000
    answer: $20,000
    explanation: >-
      A limited partner is not liable for the firm's debts but must make the contribution that
      was promised. The $30,000 already paid counts toward that $50,000.
    authority: ULPA (2001) §§ 303, 502
  - id: business-organizations-limited-liability-entities-active-investor
    kind: mcq
    prompt: >-
      A limited partner begins taking part in the firm's daily management. Under the 2001 Uniform
      Limited Partnership Act, what is the effect on her liability for its debts?
    options:
      - She becomes liable as a general partner
      - She is liable to creditors who saw her managing
      - She keeps her liability shield
      - She is liable up to twice her contribution
    answer: She keeps her liability shield
    explanation: >-
      The 2001 act protects a limited partner even if she participates in control. Liability to
      creditors who relied on her conduct was the rule under the earlier act, which some states
      still follow.
    authority: ULPA (2001) § 303
  - id: business-organizations-limited-liability-entities-never-filed
    kind: mcq
    prompt: >-
      Three people sign a "limited partnership agreement" naming two of them as limited partners
      and begin doing business together, but they never file anything with the state. What have
      they most likely formed?
    options:
      - An unregistered LLC
      - A general partnership
      - A limited partnership
      - A limited liability partnership
    answer: A general partnership
    explanation: >-
      A limited partnership is formed only by filing a certificate. Without one, co-owners of
      a business are general partners, whatever their private agreement calls them.
    authority: ULPA (2001) § 201; RUPA § 202
  - id: business-organizations-limited-liability-entities-corporate-general
    kind: mcq
    prompt: >-
      Investors want to use an ordinary limited partnership but want no individual to be personally
      liable for its debts. Which structure does that?
    options:
      - Making a corporation or an LLC the only general partner
      - Waiving liability in the partnership agreement
      - Rotating the general partner's role yearly
      - Naming every owner as a limited partner
    answer: Making a corporation or an LLC the only general partner
    explanation: >-
      An entity may serve as general partner, so that unlimited liability reaches only that entity's
      assets. The firm cannot do without a general partner altogether.
    authority: Uniform Limited Partnership Act (ULPA)
  - id: business-organizations-limited-liability-entities-colleague-malpractice
    kind: mcq
    prompt: >-
      One partner in a law firm organized as an LLP commits malpractice. A second partner had
      no role in the matter and did not supervise it. Whose assets can the client reach?
    options:
      - The firm's and those of both of the partners
      - The firm's only
      - The firm's and the negligent partner's
      - The negligent partner's only
    answer: The firm's and the negligent partner's
    explanation: >-
      The LLP and the partner who committed the wrong are liable. The shield protects the second
      partner from liability that would rest only on being a partner.
    authority: RUPA §§ 305, 306(c)
  - id: business-organizations-limited-liability-entities-becoming-an-llp
    kind: mcq
    prompt: >-
      The partners of an existing general partnership vote to become an LLP. Under the Revised
      Uniform Partnership Act, what must they file?
    options:
      - A statement of qualification
      - A statement of partnership authority
      - Articles of incorporation
      - A certificate of limited partnership
    answer: A statement of qualification
    explanation: >-
      Filing a statement of qualification makes the same partnership an LLP. A certificate of
      limited partnership creates a different form, with two classes of partners.
    authority: Revised Uniform Partnership Act (RUPA)
