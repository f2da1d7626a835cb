openapi: 3.0.3
info:
  title: Garita API
  version: 1.0.0
  description: The API of the gatehouse app.
paths:
  /auth/login:
    post:
      operationId: login
      description: Start a session of 30 days. Ten failures lock the account at that
        address for 15 minutes.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Login'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: logout
      description: End this session and close its socket.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /calls:
    get:
      operationId: listCalls
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCallList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: startCall
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartCallRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartedCall'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /calls/{id}:
    get:
      operationId: getCall
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /calls/{id}/end:
    post:
      operationId: endCall
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EndCallRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /chat/threads:
    get:
      operationId: listChatThreads
      description: List the threads that have a message, most recently active first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: q
        schema:
          type: string
        description: Words of the unit's label or of its residents' names.
      tags:
      - chat
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChatThreadList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: startChatThread
      description: Return the unit's thread, which is created if it has none.
      tags:
      - chat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartThreadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatThread'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /chat/threads/{id}:
    get:
      operationId: getChatThread
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chat
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatThread'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /chat/threads/{id}/messages:
    get:
      operationId: listChatMessages
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chat
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /chat/unread:
    get:
      operationId: getUnreadSummary
      tags:
      - chat
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /config:
    get:
      operationId: getConfig
      description: Return the staff profile and the settings of the complex.
      tags:
      - config
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /directory:
    get:
      operationId: getDirectory
      description: Return the gates, units and current residents. Answers 304 when
        If-None-Match has the current ETag.
      tags:
      - directory
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Directory'
          description: ''
        '304':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      description: Answer 200 while PostgreSQL answers, because records can be saved
        without Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /media:
    post:
      operationId: uploadPhoto
      description: 'Store a JPEG of up to 8 MB and 25 megapixels: upright, at most
        1600 pixels a side, without metadata.'
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoKey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /media/{key}:
    get:
      operationId: getPhoto
      description: Return the JPEG, or 410 `photo_expired` after the retention period.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /parcels:
    get:
      operationId: listParcels
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: q
        schema:
          type: string
        description: Matches the unit, the recipient and the tracking number.
      - in: query
        name: status
        schema:
          type: string
          enum:
          - delivered
          - pending
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - parcels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedParcelList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: receiveParcel
      description: Receive a parcel and notify its recipient. A repeated id returns
        200 with the stored parcel.
      tags:
      - parcels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParcelIntakeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /parcels/{id}:
    get:
      operationId: getParcel
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /parcels/{id}/deliver:
    post:
      operationId: deliverParcel
      description: Hand the parcel to a resident of its unit, identified by their
        QR token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParcelDeliveryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /parcels/{id}/photo:
    put:
      operationId: attachParcelPhoto
      description: Attach a photo to a parcel that has none. Otherwise the parcel
        is returned unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoAttachmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /parcels/{id}/reassign:
    post:
      operationId: reassignParcel
      description: Address a pending parcel to another resident. Requires the admin
        role or `parcel.reassign`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParcelReassignmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /passes:
    get:
      operationId: listPasses
      description: 'List the passes for a device''s offline cache: revoked ones too,
        but none that ended over 7 days ago.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The serverTime of the previous first page.
      tags:
      - passes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPassList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /scans:
    post:
      operationId: scanToken
      description: Look up a scanned token, changing nothing. It is a POST to keep
        tokens out of URLs and access logs.
      tags:
      - scans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScanResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /summary:
    get:
      operationId: getSummary
      description: Return the counts of the Home screen. A feature outside the plan
        counts 0.
      tags:
      - summary
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Summary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /visits:
    get:
      operationId: listVisits
      description: Search the log. A guard gets the visits that entered or left by
        their gate, and an admin gets all.
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
        description: True keeps only open visits.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day, in the time zone of the complex.
      - in: query
        name: gateId
        schema:
          type: string
          format: uuid
      - in: query
        name: q
        schema:
          type: string
        description: Words of the name, company, unit or plate.
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, in the time zone of the complex.
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            title: Type
            enum:
            - resident
            - supplier
            - visitor
        explode: true
        style: form
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: createVisit
      description: Log an entry. With `replayMetadata`, a broken rule is stored in
        `conflictCodes` and not refused.
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /visits/{id}:
    get:
      operationId: getVisit
      description: Return a visit of any gate of the complex.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /visits/{id}/exit:
    post:
      operationId: exitVisit
      description: Log the exit. It takes the guard who logged the entry or an admin,
        unless the visit is a resident's.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExitRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /visits/{id}/photos/{type}:
    put:
      operationId: attachVisitPhoto
      description: Attach a late photo and clear its missing flag. An attached photo
        is never replaced.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: type
        schema:
          type: string
          enum:
          - id
          - plate
          - vehicle
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoAttachmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
components:
  schemas:
    Call:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        residentId:
          type: string
          format: uuid
        residentName:
          type: string
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        staffId:
          type: string
          format: uuid
        gateName:
          type: string
        channel:
          enum:
          - app
          - whatsapp
          - phone
          type: string
          readOnly: true
        status:
          enum:
          - dialing
          - ringing_gate
          - ringing
          - connecting
          - connected
          - awaiting_outcome
          - ended
          type: string
          readOnly: true
        outcome:
          enum:
          - answered
          - no_answer
          - failed
          - ''
          type: string
          readOnly: true
        endReason:
          enum:
          - completed
          - not_answered
          - declined
          - busy
          - canceled
          - portal_closed
          - gate_unreachable
          - trunk_error
          - pbx_error
          - connection_error
          - not_reported
          - ''
          type: string
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
          title: Start time
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Answer time
        endedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: End time
      required:
      - answeredAt
      - channel
      - endReason
      - endedAt
      - gateName
      - id
      - outcome
      - residentId
      - residentName
      - staffId
      - startedAt
      - status
      - unitId
      - unitLabel
    ChatThread:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        lastMessageAt:
          type: string
          format: date-time
          nullable: true
        unreadForGate:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - id
      - lastMessage
      - unitId
      - unitLabel
    Complex:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        status:
          enum:
          - active
          - paused
          type: string
        pauseReason:
          type: string
        plan:
          $ref: '#/components/schemas/Plan'
        photoRules:
          $ref: '#/components/schemas/PhotoRules'
        minAppVersion:
          type: string
        configVersion:
          type: integer
        language:
          type: string
        timeZone:
          type: string
        utcOffset:
          type: string
          readOnly: true
          description: The current offset of timeZone, such as -06:00.
      required:
      - configVersion
      - id
      - language
      - minAppVersion
      - name
      - pauseReason
      - photoRules
      - plan
      - status
      - timeZone
      - utcOffset
    Config:
      type: object
      properties:
        staff:
          $ref: '#/components/schemas/Staff'
        complex:
          $ref: '#/components/schemas/Complex'
        serverTime:
          type: string
          format: date-time
      required:
      - complex
      - serverTime
      - staff
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - email
      - password
    Directory:
      type: object
      properties:
        gates:
          type: array
          items:
            $ref: '#/components/schemas/Gate'
        units:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
        residents:
          type: array
          items:
            $ref: '#/components/schemas/Resident'
      required:
      - gates
      - residents
      - units
    EndCallRequest:
      type: object
      properties:
        outcome:
          enum:
          - answered
          - no_answer
          - failed
          type: string
          description: The guard's report of a WhatsApp call. Other calls read only
            `failed`, and only until answered.
    EntryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the device. Sending it again returns the stored visit.
        personType:
          enum:
          - visitor
          - supplier
          - resident
          type: string
        name:
          type: string
          minLength: 1
          maxLength: 120
        unitId:
          type: string
          format: uuid
        residentId:
          type: string
          format: uuid
          nullable: true
        passId:
          type: string
          format: uuid
          nullable: true
        company:
          type: string
          nullable: true
          description: Stored for suppliers only.
          maxLength: 120
        plate:
          type: string
          nullable: true
          maxLength: 16
        note:
          type: string
          nullable: true
          maxLength: 500
        photoKeys:
          $ref: '#/components/schemas/PhotoKeysRequest'
        missingPhotos:
          type: array
          items:
            enum:
            - id
            - vehicle
            - plate
            type: string
          description: Photos that were taken but are not uploaded yet.
        replayMetadata:
          $ref: '#/components/schemas/ReplayMetadataRequest'
      required:
      - id
      - name
      - personType
      - unitId
    ExitRequest:
      type: object
      properties:
        replayMetadata:
          $ref: '#/components/schemas/ReplayMetadataRequest'
    Gate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
        redis:
          type: boolean
          description: False while live events and background jobs are unavailable.
      required:
      - redis
      - status
    Login:
      type: object
      properties:
        staff:
          $ref: '#/components/schemas/Staff'
        complex:
          $ref: '#/components/schemas/Complex'
        serverTime:
          type: string
          format: date-time
        token:
          type: string
        sessionId:
          type: string
          format: uuid
      required:
      - complex
      - serverTime
      - sessionId
      - staff
      - token
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        threadId:
          type: string
          format: uuid
        unitLabel:
          type: string
        sender:
          enum:
          - resident
          - gate
          type: string
          readOnly: true
        senderName:
          type: string
          readOnly: true
        staffId:
          type: string
          format: uuid
          nullable: true
        residentId:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
          readOnly: true
        photoKey:
          type: string
          format: uuid
          nullable: true
        isPhotoExpired:
          type: boolean
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
        readAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - id
      - isPhotoExpired
      - photoKey
      - readAt
      - residentId
      - sender
      - senderName
      - sentAt
      - staffId
      - text
      - threadId
      - unitLabel
    PaginatedCallList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        next:
          type: string
          nullable: true
          description: The URL of the next page.
    PaginatedChatThreadList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatThread'
        next:
          type: string
          nullable: true
          description: The URL of the next page.
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
          description: The URL of the next page.
    PaginatedParcelList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Parcel'
        next:
          type: string
          nullable: true
          description: The URL of the next page.
    PaginatedPassList:
      type: object
      required:
      - results
      - next
      - serverTime
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Pass'
        next:
          type: string
          nullable: true
          description: The URL of the next page.
        serverTime:
          type: string
          format: date-time
    PaginatedVisitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        next:
          type: string
          nullable: true
          description: The URL of the next page.
    Parcel:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unitId:
          type: string
          format: uuid
          readOnly: true
        unitLabel:
          type: string
        residentId:
          type: string
          format: uuid
          title: Recipient
          readOnly: true
        residentName:
          type: string
        recipientHasEmail:
          type: boolean
          readOnly: true
        courier:
          type: string
          readOnly: true
        tracking:
          type: string
          readOnly: true
          title: Tracking number
        courierPasswordUsed:
          type: boolean
          readOnly: true
        count:
          type: integer
          readOnly: true
          title: Packages
        photoKey:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        missingPhotos:
          type: array
          items:
            type: string
          readOnly: true
        expiredPhotos:
          type: array
          items:
            type: string
          readOnly: true
        status:
          enum:
          - pending
          - delivered
          type: string
          readOnly: true
        gateId:
          type: string
          format: uuid
          readOnly: true
        gateName:
          type: string
        receivedAt:
          type: string
          format: date-time
          readOnly: true
          title: Received
        receivedByName:
          type: string
        deliveredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Handed over
        deliveredByStaffId:
          type: string
          format: uuid
          nullable: true
        deliveredByName:
          type: string
          nullable: true
        collectedByName:
          type: string
          nullable: true
        conflictCodes:
          type: array
          items:
            enum:
            - pass_used
            - pass_expired
            - pass_revoked
            - pass_not_yet_valid
            - photo_required
            - feature_disabled
            - resident_moved_out
            - unit_deleted
            - invalid_time
            type: string
          readOnly: true
          title: Conflicts
        history:
          type: array
          items:
            $ref: '#/components/schemas/ParcelHistoryEntry'
      required:
      - collectedByName
      - conflictCodes
      - count
      - courier
      - courierPasswordUsed
      - deliveredAt
      - deliveredByName
      - deliveredByStaffId
      - expiredPhotos
      - gateId
      - gateName
      - history
      - id
      - missingPhotos
      - photoKey
      - receivedAt
      - receivedByName
      - recipientHasEmail
      - residentId
      - residentName
      - status
      - tracking
      - unitId
      - unitLabel
    ParcelDeliveryRequest:
      type: object
      properties:
        qrToken:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - qrToken
    ParcelHistoryEntry:
      type: object
      properties:
        at:
          type: string
          format: date-time
        fromUnitId:
          type: string
          format: uuid
        fromUnitLabel:
          type: string
        fromResidentName:
          type: string
        toUnitId:
          type: string
          format: uuid
        toUnitLabel:
          type: string
        toResidentName:
          type: string
        reason:
          type: string
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
      required:
      - at
      - fromResidentName
      - fromUnitId
      - fromUnitLabel
      - reason
      - staffId
      - staffName
      - toResidentName
      - toUnitId
      - toUnitLabel
    ParcelIntakeRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
        residentId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
        courier:
          type: string
          minLength: 1
          maxLength: 120
        tracking:
          type: string
          nullable: true
          maxLength: 64
        courierPasswordUsed:
          type: boolean
        count:
          type: integer
          maximum: 99
          minimum: 1
        photoKey:
          type: string
          format: uuid
          nullable: true
        missingPhotos:
          type: array
          items:
            enum:
            - package
            type: string
          maxItems: 1
        replayMetadata:
          $ref: '#/components/schemas/ReplayMetadataRequest'
      required:
      - count
      - courier
      - courierPasswordUsed
      - id
      - residentId
      - unitId
    ParcelReassignmentRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
        residentId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 5
          maxLength: 500
      required:
      - reason
      - residentId
      - unitId
    Pass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        guestName:
          type: string
        hostName:
          type: string
          readOnly: true
        validFrom:
          type: string
          format: date-time
        validTo:
          type: string
          format: date-time
        maxUses:
          type: integer
        uses:
          type: integer
        status:
          enum:
          - active
          - used
          - expired
          - revoked
          type: string
        tokenHash:
          type: string
          readOnly: true
          description: The hexadecimal SHA-256 digest of the token.
      required:
      - guestName
      - hostName
      - id
      - maxUses
      - status
      - tokenHash
      - unitId
      - unitLabel
      - uses
      - validFrom
      - validTo
    PhotoAttachmentRequest:
      type: object
      properties:
        key:
          type: string
          format: uuid
      required:
      - key
    PhotoKey:
      type: object
      properties:
        key:
          type: string
          format: uuid
      required:
      - key
    PhotoKeys:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
        vehicle:
          type: string
          format: uuid
          nullable: true
        plate:
          type: string
          format: uuid
          nullable: true
    PhotoKeysRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
        vehicle:
          type: string
          format: uuid
          nullable: true
        plate:
          type: string
          format: uuid
          nullable: true
    PhotoRules:
      type: object
      properties:
        visitorId:
          type: boolean
        supplierId:
          type: boolean
        vehicle:
          type: boolean
        plate:
          type: boolean
      required:
      - plate
      - supplierId
      - vehicle
      - visitorId
    PhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Plan:
      type: object
      properties:
        access:
          type: boolean
        parcels:
          type: boolean
        chat:
          type: boolean
        callApp:
          type: boolean
        callWhatsApp:
          type: boolean
        callPhone:
          type: boolean
      required:
      - access
      - callApp
      - callPhone
      - callWhatsApp
      - chat
      - parcels
    ReplayMetadataRequest:
      type: object
      properties:
        recordedAt:
          type: string
          format: date-time
        sessionId:
          type: string
          format: uuid
      required:
      - recordedAt
      - sessionId
    Resident:
      type: object
      description: Holds no contact detail and no token, because staff devices store
        it.
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        name:
          type: string
        qrTokenHash:
          type: string
          readOnly: true
          description: The hexadecimal SHA-256 digest of the token.
        hasContact:
          type: boolean
        availableChannels:
          type: array
          items:
            enum:
            - app
            - whatsapp
            - phone
            type: string
          readOnly: true
      required:
      - availableChannels
      - hasContact
      - id
      - name
      - qrTokenHash
      - unitId
      - unitLabel
    ScanResult:
      type: object
      properties:
        state:
          enum:
          - valid
          - revoked
          - used
          - expired
          - not_yet_valid
          - wrong_complex
          - resident
          - unknown
          type: string
        resident:
          $ref: '#/components/schemas/Resident'
        openVisit:
          $ref: '#/components/schemas/Visit'
        pendingParcelCount:
          type: integer
        oldestParcelAt:
          type: string
          format: date-time
        pass:
          $ref: '#/components/schemas/Pass'
      required:
      - state
    Staff:
      type: object
      properties:
        id:
          type: string
          format: uuid
        complexId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          enum:
          - guard
          - admin
          type: string
        permissions:
          type: array
          items:
            enum:
            - parcel.reassign
            type: string
        gateId:
          type: string
          format: uuid
        gateName:
          type: string
        active:
          type: boolean
      required:
      - active
      - complexId
      - email
      - gateId
      - gateName
      - id
      - name
      - permissions
      - role
    StartCallRequest:
      type: object
      properties:
        residentId:
          type: string
          format: uuid
        channel:
          enum:
          - app
          - whatsapp
          - phone
          type: string
      required:
      - channel
      - residentId
    StartThreadRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
      required:
      - unitId
    StartedCall:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        residentId:
          type: string
          format: uuid
        residentName:
          type: string
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        staffId:
          type: string
          format: uuid
        gateName:
          type: string
        channel:
          enum:
          - app
          - whatsapp
          - phone
          type: string
          readOnly: true
        status:
          enum:
          - dialing
          - ringing_gate
          - ringing
          - connecting
          - connected
          - awaiting_outcome
          - ended
          type: string
          readOnly: true
        outcome:
          enum:
          - answered
          - no_answer
          - failed
          - ''
          type: string
          readOnly: true
        endReason:
          enum:
          - completed
          - not_answered
          - declined
          - busy
          - canceled
          - portal_closed
          - gate_unreachable
          - trunk_error
          - pbx_error
          - connection_error
          - not_reported
          - ''
          type: string
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
          title: Start time
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Answer time
        endedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: End time
        iceServers:
          type: array
          items:
            type: object
            properties:
              urls:
                type: array
                items:
                  type: string
              username:
                type: string
              credential:
                type: string
            required:
            - credential
            - urls
            - username
          nullable: true
          readOnly: true
        whatsappUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - answeredAt
      - channel
      - endReason
      - endedAt
      - gateName
      - iceServers
      - id
      - outcome
      - residentId
      - residentName
      - staffId
      - startedAt
      - status
      - unitId
      - unitLabel
      - whatsappUrl
    Summary:
      type: object
      properties:
        activeVisitCount:
          type: integer
          description: Open visits of visitors and suppliers.
        pendingParcelCount:
          type: integer
      required:
      - activeVisitCount
      - pendingParcelCount
    TokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - token
    Unit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        residentIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - id
      - label
      - residentIds
    UnreadSummary:
      type: object
      properties:
        unreadCount:
          type: integer
        threadCount:
          type: integer
          description: The number of threads with unread messages.
        latestMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
      required:
      - latestMessage
      - threadCount
      - unreadCount
    Visit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        personType:
          enum:
          - visitor
          - supplier
          - resident
          type: string
        name:
          type: string
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        residentId:
          type: string
          format: uuid
          nullable: true
        passId:
          type: string
          format: uuid
          nullable: true
        company:
          type: string
        plate:
          type: string
        note:
          type: string
        status:
          enum:
          - open
          - closed
          type: string
        photoKeys:
          allOf:
          - $ref: '#/components/schemas/PhotoKeys'
          readOnly: true
        missingPhotos:
          type: array
          items:
            enum:
            - id
            - vehicle
            - plate
            type: string
        expiredPhotos:
          type: array
          items:
            enum:
            - id
            - vehicle
            - plate
            type: string
          readOnly: true
          description: Photos that were deleted after the retention period.
        conflictCodes:
          type: array
          items:
            enum:
            - pass_used
            - pass_expired
            - pass_revoked
            - pass_not_yet_valid
            - photo_required
            - feature_disabled
            - resident_moved_out
            - unit_deleted
            - invalid_time
            type: string
        canExit:
          type: boolean
          readOnly: true
          description: Whether the signed-in staff member can close the visit.
        entryAt:
          type: string
          format: date-time
        entryGateId:
          type: string
          format: uuid
        entryGateName:
          type: string
        entryStaffId:
          type: string
          format: uuid
        entryStaffName:
          type: string
        exitAt:
          type: string
          format: date-time
          nullable: true
        exitGateId:
          type: string
          format: uuid
          nullable: true
        exitGateName:
          type: string
          nullable: true
        exitStaffId:
          type: string
          format: uuid
          nullable: true
        exitStaffName:
          type: string
          nullable: true
      required:
      - canExit
      - company
      - conflictCodes
      - entryAt
      - entryGateId
      - entryGateName
      - entryStaffId
      - entryStaffName
      - exitAt
      - exitGateId
      - exitGateName
      - exitStaffId
      - exitStaffName
      - expiredPhotos
      - id
      - missingPhotos
      - name
      - note
      - passId
      - personType
      - photoKeys
      - plate
      - residentId
      - status
      - unitId
      - unitLabel
    Error:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
          description: The value that clients branch on.
        message:
          type: string
          description: Text for the user, in the language of Accept-Language.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
