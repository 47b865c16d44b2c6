id: judgment-billing-technology
areaId: judgment
title: Timekeeping, billing and technology
order: 6
isPremium: true
keyRules:
  - >-
    Record time as the work is done, with a description that tells the client what was done and
    why.
  - Hourly bills reflect time actually spent, so one hour cannot be billed twice.
  - >-
    Substantive paralegal work may be billed at paralegal rates, but clerical work is overhead.
  - >-
    Redaction must remove the underlying data, and an electronic filing is not done until the
    court confirms it.
  - >-
    Check the output of any software, including generative AI, against the source before relying
    on it.
items:
  - id: judgment-billing-technology-billable-hour
    kind: term
    prompt: Billable hour
    answer: A unit of working time that can be charged to a client.
    explanation: Firms usually record it in tenths.
    authority: Standard billing practice
  - id: judgment-billing-technology-block-billing
    kind: term
    prompt: Block billing
    answer: Listing several tasks in one time entry with a single total.
    explanation: Courts and clients dislike it because no one task can be evaluated.
    authority: Standard billing practice
  - id: judgment-billing-technology-blended-rate
    kind: term
    prompt: Blended rate
    answer: A single hourly charge that applies whichever timekeeper does the work.
    explanation: It falls between the senior and junior rates that it replaces.
    authority: Standard billing practice
  - id: judgment-billing-technology-realization-rate
    kind: term
    prompt: Realization rate
    answer: The share of the value of recorded time that a firm actually bills or collects.
    explanation: Discounts and write-offs lower it.
    authority: Standard billing practice
  - id: judgment-billing-technology-disbursement
    kind: term
    prompt: Disbursement
    answer: An out-of-pocket cost that a firm pays for a client and passes on.
    explanation: Filing fees and transcript charges are typical.
    authority: Standard billing practice
  - id: judgment-billing-technology-prebill
    kind: term
    prompt: Prebill
    answer: A draft invoice that the attorney reviews before it goes to the client.
    explanation: It is the moment to correct entries and reduce excessive time.
    authority: Standard billing practice
  - id: judgment-billing-technology-lodestar
    kind: term
    prompt: Lodestar
    answer: >-
      A fee award's starting figure, found by multiplying reasonable hours by a reasonable rate.
    explanation: Poor time records can reduce it.
    authority: Hensley v. Eckerhart, 461 U.S. 424 (1983)
  - id: judgment-billing-technology-ocr
    kind: term
    prompt: Optical character recognition
    answer: Technology that turns an image of a page into searchable text.
    explanation: It can misread handwriting and poor scans.
    authority: Standard office technology
  - id: judgment-billing-technology-document-assembly
    kind: term
    prompt: Document assembly
    answer: Software that builds a draft by merging entered answers into a template.
    explanation: It saves retyping but does not replace review.
    authority: Standard office technology
  - id: judgment-billing-technology-version-control
    kind: term
    prompt: Version control
    answer: >-
      The tracking of successive drafts so that the current and earlier ones can be identified.
    explanation: It keeps a superseded draft from being signed or filed.
    authority: Standard office technology
  - id: judgment-billing-technology-hourly-rate-components
    kind: tf
    prompt: >-
      A firm's hourly rate for a paralegal normally covers overhead and profit as well as the
      paralegal's pay.
    answer: true
    explanation: >-
      The rate must also help pay for space, equipment and time that cannot be billed. That is
      why it is well above the paralegal's hourly wage.
    authority: Standard billing practice
  - id: judgment-billing-technology-nonhourly-records
    kind: tf
    prompt: There is no reason to record time on a contingent fee case.
    answer: false
    explanation: >-
      Time records support a fee petition or a claim for the value of services after discharge.
      They also show whether the work is profitable.
    authority: Standard billing practice
  - id: judgment-billing-technology-sync-as-backup
    kind: tf
    prompt: A folder that syncs every change to the cloud is, by itself, a complete backup.
    answer: false
    explanation: >-
      Syncing also copies deletions and files locked by ransomware. A backup keeps separate earlier
      copies that can be restored.
    authority: Standard office technology
  - id: judgment-billing-technology-electronic-signature
    kind: tf
    prompt: >-
      In a federal civil case, an authorized filing made through an attorney's e-filing account,
      with the attorney's name on a signature block, counts as signed.
    answer: true
    explanation: >-
      The account and the name together serve as the signature, so no ink is needed. Staff must
      therefore file through the account only what the attorney has approved.
    authority: Fed. R. Civ. P. 5(d)(3)(C)
  - id: judgment-billing-technology-time-increments
    kind: tf
    prompt: In a firm that bills in tenths of an hour, an entry of 0.3 represents 18 minutes.
    answer: true
    explanation: >-
      Each tenth is six minutes. Reading 0.3 as 30 minutes confuses decimals with clock time.
    authority: Standard billing practice
  - id: judgment-billing-technology-invoice-total
    kind: mcq
    prompt: >-
      An attorney works 2.0 hours at $300 and a paralegal 3.5 hours at $120. The firm also advanced
      a $75 filing fee. What is the invoice total?
    options:
      - $1,725
      - $1,020
      - $1,095
      - $1,035
    answer: $1,095
    explanation: >-
      The fees are $600 and $420, and the cost adds $75. A total of $1,020 leaves out the filing
      fee.
    authority: Standard billing practice
  - id: judgment-billing-technology-flight-time
    kind: mcq
    prompt: >-
      During a three-hour flight for one hourly client, a paralegal spends two hours working for
      another. What is the most that may be billed to the two clients combined?
    options:
      - Four hours
      - Two hours
      - Three hours
      - Five hours
    answer: Three hours
    explanation: >-
      Only three hours passed, so only three were earned. Billing five charges two of them twice.
    authority: ABA Formal Op. 93-379
  - id: judgment-billing-technology-reused-research
    kind: mcq
    prompt: >-
      A memo took six hours for one client. A paralegal adapts it for a second hourly client in
      one hour. How much time should be recorded for the second client?
    options:
      - Six hours
      - Three hours
      - One hour
      - Seven hours
    answer: One hour
    explanation: >-
      An hourly client pays for time actually spent. Billing the original six again would charge
      for work not done.
    authority: ABA Formal Op. 93-379
  - id: judgment-billing-technology-chargeable-task
    kind: mcq
    prompt: Which task is properly billed to a client at a paralegal rate?
    options:
      - Photocopying exhibits
      - Drafting interrogatories
      - Ordering supplies for the trial team
      - Preparing the client's monthly invoice
    answer: Drafting interrogatories
    explanation: Substantive legal work is billable. Copying is clerical no matter who does it.
    authority: Missouri v. Jenkins, 491 U.S. 274 (1989)
  - id: judgment-billing-technology-best-entry
    kind: mcq
    prompt: Which time entry is the most useful to a client reviewing a bill?
    options:
      - Summarized treating doctor's deposition for mediation (1.4)
      - Attention to file (1.4)
      - Calls, emails, research and drafting (1.4)
      - Reviewed documents and worked on various case matters as needed (1.4)
    answer: Summarized treating doctor's deposition for mediation (1.4)
    explanation: >-
      A good entry names the task, its subject and its purpose. A list of generic activities shows
      neither what was done nor how long each took.
    authority: Standard billing practice
  - id: judgment-billing-technology-slow-assignment
    kind: mcq
    prompt: >-
      A new paralegal takes five hours on a task that she thinks should have taken two. What should
      she record?
    options:
      - Two hours now and three on a later day
      - Five hours, leaving any reduction to the attorney
      - Two hours, without mentioning the rest
      - Five hours, split among several clients
    answer: Five hours, leaving any reduction to the attorney
    explanation: >-
      Timekeepers record actual time, and the billing attorney decides what to charge. Cutting
      it silently hides what the work really takes.
    authority: Standard billing practice
  - id: judgment-billing-technology-overhead-expense
    kind: mcq
    prompt: Which expense is overhead that a firm ordinarily may not bill to a client as a cost?
    options:
      - Postage for the client's certified mail
      - Travel to the client's deposition
      - Office rent
      - A process server's charge
    answer: Office rent
    explanation: >-
      The general cost of running an office is covered by the firm's fees. Postage may look like
      overhead, but a charge incurred for one client's matter can be passed on.
    authority: ABA Formal Op. 93-379
  - id: judgment-billing-technology-unpaid-invoices
    kind: mcq
    prompt: >-
      A partner wants to know which clients' bills are 30, 60 and 90 days overdue. Which report
      shows this?
    options:
      - Timekeeper productivity
      - Work in progress
      - Accounts payable by vendor
      - Aged accounts receivable
    answer: Aged accounts receivable
    explanation: >-
      An aging report sorts unpaid invoices by how long they have been outstanding. Work in progress
      is time that has not yet been billed.
    authority: Standard billing practice
  - id: judgment-billing-technology-insurer-rules
    kind: mcq
    prompt: >-
      An insurer's billing guidelines require task codes and advance approval for research over
      two hours. A project will take five. What should the paralegal do?
    options:
      - Do the work and let the billing staff explain later
      - Code the research as document review
      - Ask the attorney to obtain approval first
      - Record it as three shorter entries
    answer: Ask the attorney to obtain approval first
    explanation: >-
      Following the guidelines up front avoids a rejected bill. Splitting or relabeling the time
      would misrepresent the work.
    authority: Standard billing practice
  - id: judgment-billing-technology-black-boxes
    kind: mcq
    prompt: >-
      A paralegal draws black rectangles over account numbers in a PDF and saves it. What is the
      risk?
    options:
      - The text beneath can still be copied
      - The file can no longer be printed
      - The rest of the text will no longer be searchable
      - The page numbers will be removed
    answer: The text beneath can still be copied
    explanation: >-
      A drawn shape hides text from view without deleting it. A redaction tool removes the data,
      and the result should be tested.
    authority: Standard office technology
  - id: judgment-billing-technology-child-in-filing
    kind: mcq
    prompt: >-
      A paralegal is preparing a public filing in a federal civil case that mentions a nine-year-old
      child. How may the filing ordinarily name the child?
    options:
      - In full, if only in an exhibit
      - By first name only
      - By surname and birth date
      - By initials only
    answer: By initials only
    explanation: >-
      Unless the court orders otherwise, a filing may give only a minor's initials. The rule covers
      exhibits too, and the filer is responsible for redacting.
    authority: Fed. R. Civ. P. 5.2(a)
  - id: judgment-billing-technology-upload-froze
    kind: mcq
    prompt: >-
      A paralegal submits a motion through a federal court's CM/ECF system, and the screen freezes.
      What best confirms that the motion was filed?
    options:
      - The browser's history
      - The Notice of Electronic Filing
      - The signed certificate of service
      - The PDF's saved date
    answer: The Notice of Electronic Filing
    explanation: >-
      The system generates this notice when a filing is docketed. A certificate of service is
      the filer's own statement and proves nothing about receipt by the court.
    authority: Federal CM/ECF practice
  - id: judgment-billing-technology-table-after-edits
    kind: mcq
    prompt: >-
      Software generates a brief's table of authorities. The attorney then adds three pages to
      the middle of the argument. What should the paralegal do before filing?
    options:
      - Regenerate the table and check it against the brief
      - Add three to every page number that appears in the table
      - Leave the table alone, since the software built it
      - Regenerate only the table of contents
    answer: Regenerate the table and check it against the brief
    explanation: >-
      An edit can move citations to other pages and add new ones, so the table is rebuilt and
      checked last. Adding three to every number would make the references to earlier pages wrong.
    authority: Standard office technology
  - id: judgment-billing-technology-unmarked-changes
    kind: mcq
    prompt: >-
      Opposing counsel returns a 60-page contract and says that all changes are tracked. What
      is the most reliable way to find every change?
    options:
      - Search the document for comments from the other side
      - Check whether the page count differs
      - Read only the tracked changes
      - Run a comparison against the last version sent
    answer: Run a comparison against the last version sent
    explanation: >-
      Comparison software finds edits made with tracking off. Reading only the marked changes
      trusts that nothing was missed.
    authority: Standard office technology
  - id: judgment-billing-technology-damages-tool
    kind: mcq
    prompt: >-
      A paralegal must total 200 medical bills by provider and keep the totals current as more
      arrive. Which tool fits best?
    options:
      - Presentation software
      - A spreadsheet
      - A PDF editor
      - A word processor's outline view
    answer: A spreadsheet
    explanation: >-
      Formulas recalculate and group the figures as rows are added. Totals typed into a document
      must be redone by hand.
    authority: Standard office technology
  - id: judgment-billing-technology-stolen-password
    kind: mcq
    prompt: >-
      Which measure best protects a firm's cloud files if an employee's password is stolen?
    options:
      - A longer minimum password length
      - A nightly backup to a second location
      - A confidentiality footer on email
      - Multifactor authentication
    answer: Multifactor authentication
    explanation: >-
      A second factor blocks a login made with the password alone. Length does not help once the
      password is known.
    authority: Standard office technology
