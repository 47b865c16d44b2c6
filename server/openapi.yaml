openapi: 3.0.3
info: {title: Pincite API, version: 1.0.0}
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '200': {description: OK}
        default: {$ref: '#/components/responses/Error'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness
      security: []
      responses:
        '200': {description: OK}
        default: {$ref: '#/components/responses/Error'}
  /content:
    get:
      operationId: getContent
      summary: Published content
      security: []
      parameters:
        - name: since
          in: query
          schema: {type: string, format: date-time}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Content'}
        '304': {description: If-None-Match holds the current ETag}
        default: {$ref: '#/components/responses/Error'}
  /exhibits/{exhibitId}:
    get:
      operationId: getExhibit
      summary: A processed exhibit image
      security: []
      parameters:
        - name: exhibitId
          in: path
          required: true
          schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            image/*:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /auth/code:
    post:
      operationId: requestCode
      summary: Mail a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRequest'}
      responses:
        '202': {description: Accepted}
        default: {$ref: '#/components/responses/Error'}
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Credentials'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: revokeToken
      summary: Revoke the token
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /attempts:
    post:
      operationId: uploadAttempts
      summary: Store attempts, ignoring ids that the account already has
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AttemptBatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadResult'}
        default: {$ref: '#/components/responses/Error'}
  /hard-marks:
    post:
      operationId: uploadHardMarks
      summary: Store hard marks, ignoring ids that the account already has
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HardMarkBatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadResult'}
        default: {$ref: '#/components/responses/Error'}
  /exam-sessions:
    post:
      operationId: uploadExamSessions
      summary: Store finished exams, ignoring ids that the account already has
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ExamSessionBatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadResult'}
        default: {$ref: '#/components/responses/Error'}
  /essay-responses:
    post:
      operationId: uploadEssayResponses
      summary: Store scored essays, ignoring ids that the account already has
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EssayResponseBatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadResult'}
        default: {$ref: '#/components/responses/Error'}
  /progress:
    get:
      operationId: getProgress
      summary: Records after a cursor, in commit order
      parameters:
        - name: cursor
          in: query
          schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProgressPage'}
        default: {$ref: '#/components/responses/Error'}
  /progress/reset:
    post:
      operationId: resetProgress
      summary: Delete attempts and hard marks, once per resetId
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ResetRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ResetResult'}
        default: {$ref: '#/components/responses/Error'}
  /profile:
    get:
      operationId: getProfile
      summary: The study profile
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: putProfile
      summary: Replace the study profile
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Profile'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Error'}
  /usage:
    get:
      operationId: getUsage
      summary: The build counter
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Usage'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: putUsage
      summary: Raise the build counter; the higher value wins
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Usage'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Usage'}
        default: {$ref: '#/components/responses/Error'}
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete every row of the account
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /events:
    get:
      operationId: getEvents
      summary: WebSocket of Event messages
      security: []
      responses:
        '101':
          description: Switching protocols
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /reports:
    post:
      operationId: createReport
      summary: Report an item or ask for support
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Report'}
      responses:
        '202': {description: Accepted}
        default: {$ref: '#/components/responses/Error'}
  /editor/publish:
    post:
      operationId: publishContent
      summary: Publish content in one transaction
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PublishRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PublishResult'}
        default: {$ref: '#/components/responses/Error'}
  /editor/exhibits:
    post:
      operationId: uploadExhibit
      summary: Upload a JPEG or PNG for processing
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '202':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExhibitUpload'}
        default: {$ref: '#/components/responses/Error'}
  /editor/exhibits/{exhibitId}:
    get:
      operationId: getExhibitUpload
      summary: The processing status of an exhibit
      parameters:
        - name: exhibitId
          in: path
          required: true
          schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExhibitUpload'}
        default: {$ref: '#/components/responses/Error'}
  /editor/reports:
    get:
      operationId: listReports
      summary: Open reports, oldest first, or resolved reports, latest first
      parameters:
        - name: resolved
          in: query
          schema: {type: boolean}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportList'}
        default: {$ref: '#/components/responses/Error'}
  /editor/reports/{reportId}/resolve:
    post:
      operationId: resolveReport
      summary: Mark a report as resolved
      parameters:
        - name: reportId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportResolution'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /editor/item-analysis:
    get:
      operationId: getItemAnalysis
      summary: Questions by their share of correct first answers, lowest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ItemAnalysis'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  responses:
    Error:
      description: A refused or failed request. A 429 carries Retry-After.
      headers:
        Retry-After:
          description: Seconds until the rate limit ends.
          schema: {type: integer}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [errorCode, message]
      properties:
        errorCode:
          type: string
          x-go-type-name: ErrorCode
          enum: [invalid_request, invalid_records, body_too_large, not_found, unauthorized, forbidden,
            account_deleted, code_incorrect, code_expired, rate_limited, reset_generation_mismatch, mail_unavailable,
            unavailable, internal]
        message: {type: string}
        rejectedRecords:
          type: array
          items: {$ref: '#/components/schemas/RejectedRecord'}
    RejectedRecord:
      type: object
      required: [id, reason]
      properties:
        id: {type: string}
        reason: {type: string}
    Area:
      type: object
      required: [id, name, shortName, group, order]
      properties:
        id: {type: string, maxLength: 200, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
        name: {type: string, minLength: 1, maxLength: 200}
        shortName: {type: string, minLength: 1}
        group:
          type: string
          enum: [core, substantive]
        order: {type: integer, minimum: 0}
    StudySet:
      type: object
      required: [id, areaId, title, order, isPremium, keyRules, version, updatedAt]
      properties:
        id: {type: string}
        areaId: {type: string}
        title: {type: string}
        order: {type: integer, minimum: 0}
        isPremium: {type: boolean}
        keyRules:
          type: array
          items: {type: string}
        version: {type: integer, minimum: 1}
        updatedAt: {type: string, format: date-time}
    Exhibit:
      type: object
      required: [id, altText]
      properties:
        id: {type: string, maxLength: 200, description: 'Derived from the uploaded bytes, so an id always
            names the same image.'}
        altText: {type: string, maxLength: 2000}
    ItemKind:
      type: string
      enum: [term, tf, mcq]
    Item:
      type: object
      required: [id, setId, kind, prompt, answer, options]
      properties:
        id: {type: string}
        setId: {type: string}
        kind: {$ref: '#/components/schemas/ItemKind'}
        prompt: {type: string}
        answer: {type: string, description: 'The definition of a term, "true" or "false" for tf, or the
            correct option of an mcq.'}
        options:
          type: array
          description: Four for an mcq, otherwise empty.
          items: {type: string}
        correctIndex: {type: integer, minimum: 0}
        explanation: {type: string, x-go-type-skip-optional-pointer: true}
        authority: {type: string, x-go-type-skip-optional-pointer: true}
        exhibit: {$ref: '#/components/schemas/Exhibit'}
    AreaWeight:
      type: object
      required: [areaId, weight]
      properties:
        areaId: {type: string, maxLength: 200, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
        weight: {type: number, format: double, minimum: 0, exclusiveMinimum: true}
    ExamFormatSection:
      type: object
      required: [name, timeLimitMin, mcqCount, tfCount, matchingCount, essayCount, areaWeights]
      properties:
        name: {type: string, minLength: 1, maxLength: 200}
        timeLimitMin: {type: integer, minimum: 1, maximum: 1440}
        mcqCount: {type: integer, minimum: 0}
        tfCount: {type: integer, minimum: 0}
        matchingCount: {type: integer, minimum: 0, description: The number of terms to match.}
        essayCount: {type: integer, minimum: 0, maximum: 1}
        areaWeights:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/AreaWeight'}
    ExamFormat:
      type: object
      required: [id, name, description, order, sections]
      properties:
        id: {type: string, maxLength: 200, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
        name: {type: string, minLength: 1, maxLength: 200}
        description: {type: string, minLength: 1}
        order: {type: integer, minimum: 0}
        sections:
          type: array
          minItems: 1
          maxItems: 20
          items: {$ref: '#/components/schemas/ExamFormatSection'}
    EssayAuthority:
      type: object
      required: [title, text]
      properties:
        title: {type: string, minLength: 1}
        text: {type: string, minLength: 1}
    EssayRubric:
      type: object
      description: The statements that a learner checks a response against, by criterion.
      required: [analysis, organization, grammar, concision]
      properties:
        analysis:
          type: array
          items: {type: string, minLength: 1}
        organization:
          type: array
          items: {type: string, minLength: 1}
        grammar:
          type: array
          items: {type: string, minLength: 1}
        concision:
          type: array
          items: {type: string, minLength: 1}
    EssayPrompt:
      type: object
      required: [id, areaId, title, order, isPremium, timeLimitMin, task, facts, authorities, modelAnswer,
        rubric]
      properties:
        id: {type: string, maxLength: 200, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
        areaId: {type: string, maxLength: 200, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
        title: {type: string, minLength: 1}
        order: {type: integer, minimum: 0}
        isPremium: {type: boolean}
        timeLimitMin: {type: integer, minimum: 1, maximum: 1440}
        task: {type: string, minLength: 1}
        facts: {type: string, minLength: 1}
        authorities:
          type: array
          items: {$ref: '#/components/schemas/EssayAuthority'}
        modelAnswer: {type: string, minLength: 1}
        rubric: {$ref: '#/components/schemas/EssayRubric'}
    Content:
      type: object
      description: If nothing was published after `since`, `updatedAt` equals `since` and every list is
        empty. Otherwise `areas`, `examFormats` and `essayPrompts` are complete, and `sets` and `items`
        hold the sets that changed.
      required: [areas, sets, items, deletedSetIds, examFormats, essayPrompts, isComplete, updatedAt]
      properties:
        areas:
          type: array
          items: {$ref: '#/components/schemas/Area'}
        sets:
          type: array
          items: {$ref: '#/components/schemas/StudySet'}
        items:
          type: array
          items: {$ref: '#/components/schemas/Item'}
        deletedSetIds:
          type: array
          items: {type: string}
        examFormats:
          type: array
          items: {$ref: '#/components/schemas/ExamFormat'}
        essayPrompts:
          type: array
          items: {$ref: '#/components/schemas/EssayPrompt'}
        isComplete: {type: boolean, description: 'True if `sets` holds every set, because `since` was
            absent or is not the time of a publish known to this database. The client then drops any other
            set.'}
        updatedAt: {type: string, format: date-time, description: The value to send as the next `since`.}
    Attempt:
      type: object
      required: [id, itemId, mode, correct, answeredAt]
      properties:
        id: {type: string, format: uuid}
        itemId: {type: string, maxLength: 200, minLength: 1}
        mode:
          type: string
          enum: [flashcard, match, tf, mcq, exam]
        correct: {type: boolean}
        answeredAt: {type: string, format: date-time}
        localDate: {type: string, format: date}
    HardMark:
      type: object
      required: [id, itemId, markedAt]
      properties:
        id: {type: string, format: uuid}
        itemId: {type: string, maxLength: 200, minLength: 1}
        markedAt: {type: string, format: date-time}
    ExamQuestion:
      type: object
      description: A copy of a question as the exam showed it.
      required: [itemId, areaId, kind, prompt, options, answer, isNew, sectionIndex]
      properties:
        itemId: {type: string, maxLength: 200, minLength: 1}
        areaId: {type: string, maxLength: 200, minLength: 1}
        kind:
          type: string
          enum: [mcq, tf, term, match]
        prompt: {type: string, maxLength: 4000}
        options:
          type: array
          maxItems: 8
          items: {type: string, maxLength: 2000}
        answer: {type: string, maxLength: 2000}
        explanation: {type: string, maxLength: 4000}
        authority: {type: string, maxLength: 1000}
        exhibit: {$ref: '#/components/schemas/Exhibit'}
        isNew: {type: boolean}
        sectionIndex: {type: integer, minimum: 0, maximum: 20}
    ExamSection:
      type: object
      required: [name, elapsedSeconds]
      properties:
        name: {type: string, maxLength: 200}
        timeLimitMin: {type: integer, minimum: 1, maximum: 1440}
        elapsedSeconds: {type: integer, minimum: 0}
        essayPromptId: {type: string, maxLength: 200, minLength: 1}
        essayText: {type: string, maxLength: 30000}
    ExamSession:
      type: object
      description: A finished exam.
      required: [id, areaIds, itemIds, answers, flagged, startedAt, endedAt, state, scorePct]
      properties:
        id: {type: string, format: uuid}
        formatId: {type: string, maxLength: 200, minLength: 1}
        areaIds:
          type: array
          maxItems: 100
          items: {type: string, maxLength: 200, minLength: 1}
        itemIds:
          type: array
          maxItems: 500
          items: {type: string, maxLength: 200, minLength: 1}
        questions:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/ExamQuestion'}
        sections:
          type: array
          maxItems: 20
          items: {$ref: '#/components/schemas/ExamSection'}
        answers:
          type: object
          description: The text of the chosen option, by item id.
          maxProperties: 500
          additionalProperties: {type: string, maxLength: 2000}
        flagged:
          type: array
          maxItems: 500
          items: {type: string, maxLength: 200, minLength: 1}
        timeLimitMin: {type: integer, minimum: 1, maximum: 1440}
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
        state:
          type: string
          enum: [submitted, expired]
        scorePct: {type: number, format: double, minimum: 0, maximum: 100}
    EssayScores:
      type: object
      description: Self-assigned scores.
      required: [analysis, organization, grammar, concision]
      properties:
        analysis: {type: integer, minimum: 0, maximum: 4}
        organization: {type: integer, minimum: 0, maximum: 4}
        grammar: {type: integer, minimum: 0, maximum: 4}
        concision: {type: integer, minimum: 0, maximum: 4}
    EssayResponse:
      type: object
      required: [id, promptId, text, scores, elapsedSeconds, submittedAt]
      properties:
        id: {type: string, format: uuid}
        promptId: {type: string, maxLength: 200, minLength: 1}
        examSessionId: {type: string, format: uuid, description: The mock exam that the essay was written in.}
        text: {type: string, maxLength: 30000}
        scores: {$ref: '#/components/schemas/EssayScores'}
        elapsedSeconds: {type: integer, minimum: 0}
        submittedAt: {type: string, format: date-time}
    AttemptBatch:
      type: object
      required: [attempts]
      properties:
        attempts:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/Attempt'}
        resetGeneration: {type: integer, minimum: 0, description: Defaults to 0.}
    HardMarkBatch:
      type: object
      required: [hardMarks]
      properties:
        hardMarks:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/HardMark'}
        resetGeneration: {type: integer, minimum: 0, description: Defaults to 0.}
    ExamSessionBatch:
      type: object
      required: [examSessions]
      properties:
        examSessions:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/ExamSession'}
        resetGeneration: {type: integer, minimum: 0, description: Defaults to 0.}
    EssayResponseBatch:
      type: object
      required: [essayResponses]
      properties:
        essayResponses:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/EssayResponse'}
        resetGeneration: {type: integer, minimum: 0, description: Defaults to 0.}
    UploadResult:
      type: object
      required: [storedCount]
      properties:
        storedCount: {type: integer, minimum: 0, description: Records that the account did not have yet.}
    ProgressPage:
      type: object
      required: [attempts, hardMarks, examSessions, essayResponses, resetGeneration, resetAt, nextCursor,
        hasMore]
      properties:
        attempts:
          type: array
          items: {$ref: '#/components/schemas/Attempt'}
        hardMarks:
          type: array
          items: {$ref: '#/components/schemas/HardMark'}
        examSessions:
          type: array
          items: {$ref: '#/components/schemas/ExamSession'}
        essayResponses:
          type: array
          items: {$ref: '#/components/schemas/EssayResponse'}
        resetGeneration: {type: integer, minimum: 0}
        resetAt: {type: string, format: date-time, nullable: true}
        nextCursor: {type: string}
        hasMore: {type: boolean}
    ResetRequest:
      type: object
      required: [resetId]
      properties:
        resetId: {type: string, format: uuid}
    ResetResult:
      type: object
      required: [resetGeneration, resetAt]
      properties:
        resetGeneration: {type: integer, minimum: 0}
        resetAt: {type: string, format: date-time}
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: {type: string, maxLength: 254}
        code: {type: string, maxLength: 32}
    Credentials:
      type: object
      required: [token, userId]
      properties:
        token: {type: string}
        userId: {type: string}
    Profile:
      type: object
      description: PUT replaces the profile; an absent field is null. Responses hold every field.
      properties:
        examDate: {type: string, format: date, nullable: true}
        examFormatId: {type: string, maxLength: 200, nullable: true}
        dailyMinutes: {type: integer, minimum: 5, maximum: 240, nullable: true}
    Usage:
      type: object
      required: [examBuildsUsed]
      properties:
        examBuildsUsed: {type: integer, minimum: 0, maximum: 1000000}
    ReportReason:
      type: string
      enum: [wrong_answer, outdated, unclear, typo, other, support]
    Report:
      type: object
      description: A report on an item, or a support message if `itemId` is absent. A repeated `id` is
        stored once.
      required: [id, reason, message]
      properties:
        id: {type: string, format: uuid}
        itemId: {type: string, maxLength: 200, minLength: 1}
        reason: {$ref: '#/components/schemas/ReportReason'}
        message: {type: string, maxLength: 2000}
        replyEmail: {type: string, maxLength: 254}
    Event:
      type: object
      description: A WebSocket message. The client sends `{"token"}` as its first message to also get
        the events of its account.
      required: [type]
      properties:
        type:
          type: string
          enum: [content_updated, progress_updated, account_deleted]
    ItemSource:
      type: object
      description: An item as an editor writes it.
      required: [id, kind, prompt, answer]
      properties:
        id: {type: string, maxLength: 200, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
        kind: {$ref: '#/components/schemas/ItemKind'}
        prompt: {type: string, minLength: 1, maxLength: 4000}
        answer: {type: string, minLength: 1, maxLength: 2000}
        options:
          type: array
          x-go-type-skip-optional-pointer: true
          items: {type: string, minLength: 1, maxLength: 2000}
        explanation: {type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true}
        authority: {type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true}
        exhibit: {$ref: '#/components/schemas/Exhibit'}
    SetSource:
      type: object
      description: A set as an editor writes it. The server assigns its version.
      required: [id, areaId, title, order, isPremium, keyRules, items]
      properties:
        id: {type: string, maxLength: 200, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
        areaId: {type: string, minLength: 1}
        title: {type: string, minLength: 1, maxLength: 200}
        order: {type: integer, minimum: 0}
        isPremium: {type: boolean}
        keyRules:
          type: array
          maxItems: 20
          items: {type: string, minLength: 1, maxLength: 1000}
        items:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/ItemSource'}
    Bank:
      type: object
      required: [areas, sets, examFormats, essayPrompts]
      properties:
        areas:
          type: array
          items: {$ref: '#/components/schemas/Area'}
        sets:
          type: array
          items: {$ref: '#/components/schemas/SetSource'}
        examFormats:
          type: array
          items: {$ref: '#/components/schemas/ExamFormat'}
        essayPrompts:
          type: array
          items: {$ref: '#/components/schemas/EssayPrompt'}
    PublishRequest:
      type: object
      required: [bank, dryRun, deleteMissing]
      properties:
        bank: {$ref: '#/components/schemas/Bank'}
        dryRun: {type: boolean, description: Report the changes and store nothing.}
        deleteMissing: {type: boolean, description: Delete published documents that `bank` lacks.}
    DocumentKind:
      type: string
      enum: [area, set, exam_format, essay_prompt]
    ChangeAction:
      type: string
      enum: [created, updated, deleted]
    DocumentChange:
      type: object
      required: [kind, id, action]
      properties:
        kind: {$ref: '#/components/schemas/DocumentKind'}
        id: {type: string}
        action: {$ref: '#/components/schemas/ChangeAction'}
        itemChanges:
          type: array
          description: For an updated set, the items that differ.
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/ItemChange'}
    ItemChange:
      type: object
      required: [id, action]
      properties:
        id: {type: string}
        action: {$ref: '#/components/schemas/ChangeAction'}
    PublishResult:
      type: object
      required: [changes]
      properties:
        changes:
          type: array
          items: {$ref: '#/components/schemas/DocumentChange'}
    ExhibitUpload:
      type: object
      required: [id, status]
      properties:
        id: {type: string}
        status:
          type: string
          enum: [pending, ready, failed]
        failureReason: {type: string, x-go-type-skip-optional-pointer: true}
    StoredReport:
      type: object
      required: [id, reason, message, createdAt]
      properties:
        id: {type: string, format: uuid}
        itemId: {type: string}
        reason: {$ref: '#/components/schemas/ReportReason'}
        message: {type: string}
        replyEmail: {type: string}
        createdAt: {type: string, format: date-time}
        resolvedAt: {type: string, format: date-time}
        resolutionNote: {type: string}
    ReportList:
      type: object
      required: [reports, totalCount]
      properties:
        reports:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/StoredReport'}
        totalCount: {type: integer, minimum: 0}
    ReportResolution:
      type: object
      required: [note]
      properties:
        note: {type: string, maxLength: 2000}
    ItemStatistic:
      type: object
      required: [itemId, setId, prompt, learnerCount, correctShare]
      properties:
        itemId: {type: string}
        setId: {type: string}
        prompt: {type: string}
        learnerCount: {type: integer, minimum: 1}
        correctShare: {type: number, format: double, minimum: 0, maximum: 1}
    ItemAnalysis:
      type: object
      required: [items, minimumLearnerCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ItemStatistic'}
        minimumLearnerCount: {type: integer, minimum: 1}
