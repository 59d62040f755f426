openapi: 3.1.0
info:
  title: Cassis API
  version: 1.0.0
  description: >-
    Sign-in and offline sync for the Cassis app. Served over HTTPS only. Request
    and response bodies may be gzipped. Every record belongs to the farm in the
    bearer token.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /auth/login:
    post:
      operationId: login
      summary: Exchange a username and password for a token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '401': { $ref: '#/components/responses/Error' }
        '403': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/Error' }
        default: { $ref: '#/components/responses/Error' }

  /sync/reference:
    get:
      operationId: getReference
      summary: Get the bin types, the farm and the signed-in user
      responses:
        '200':
          description: Reference data, including inactive bin types.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reference' }
        default: { $ref: '#/components/responses/Error' }

  /sync/ops:
    post:
      operationId: pushOperations
      summary: Apply queued operations in order
      description: >-
        One transaction. An operation id is evaluated once per farm; sending it
        again returns the stored result with the current record. The body may be
        2 MB after decompression.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncOpList' }
      responses:
        '200':
          description: One result for each operation, in request order.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/OperationResult' }
        default: { $ref: '#/components/responses/Error' }

  /sync/changes:
    get:
      operationId: getChanges
      summary: Get one page of changed bins and batches
      parameters:
        - name: since
          in: query
          description: The previous `nextCursor`, exclusive. Omit it to get every record.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: About 1,000 records, including deleted ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangesPage' }
        default: { $ref: '#/components/responses/Error' }

  /health:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database
      security: []
      responses:
        '200':
          description: The database responded.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    # Scalars

    Uuid:
      type: string
      description: A UUID in lower case.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      description: ISO 8601 in UTC with milliseconds, so text order is time order.
      format: date-time
      pattern: '^[1-9]\d{3}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
    TagId:
      type: string
      description: An NFC hardware ID of 4 to 10 bytes in upper-case hex.
      minLength: 8
      maxLength: 20
      pattern: '^([0-9A-F]{2}){4,10}$'
    BinTypeId: { type: string, minLength: 1, maxLength: 64 }
    BinNotes: { type: string, maxLength: 200 }
    BatchNotes: { type: string, maxLength: 500 }
    DriverName: { type: string, maxLength: 80 }

    # Records

    User:
      type: object
      additionalProperties: false
      required: [id, farmId, role, displayName]
      properties:
        id: { type: string }
        farmId: { type: string }
        role: { type: string, enum: [grower, harvester, logistics] }
        displayName: { type: string }
    Farm:
      type: object
      additionalProperties: false
      required: [id, name, growerCode]
      properties:
        id: { type: string }
        name: { type: string }
        growerCode: { type: string }
    BinType:
      type: object
      additionalProperties: false
      required: [id, name, capacityKg, active]
      properties:
        id: { $ref: '#/components/schemas/BinTypeId' }
        name: { type: string }
        capacityKg: { type: number }
        active: { type: boolean }
    Bin:
      type: object
      additionalProperties: false
      required:
        - id
        - farmId
        - code
        - binTypeId
        - tagA
        - tagB
        - status
        - batchId
        - addedToBatchAt
        - notes
        - createdBy
        - createdByName
        - createdAt
        - updatedAt
        - deleted
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        farmId: { type: string }
        code: { type: string, pattern: '^B-\d{6,}$' }
        binTypeId: { $ref: '#/components/schemas/BinTypeId' }
        tagA: { $ref: '#/components/schemas/TagId' }
        tagB: { $ref: '#/components/schemas/TagId' }
        status: { type: string, enum: [registered, inBatch, dispatched] }
        batchId: { type: [string, 'null'] }
        addedToBatchAt: { type: [string, 'null'] }
        notes: { $ref: '#/components/schemas/BinNotes' }
        createdBy: { type: string }
        createdByName: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    Batch:
      type: object
      additionalProperties: false
      required:
        - id
        - farmId
        - localNumber
        - fruitDispatchNumber
        - haulierName
        - vehicleReg
        - driverName
        - notes
        - status
        - rejectReason
        - binIds
        - omittedBinIds
        - confirmedBy
        - confirmedByName
        - confirmedAt
        - events
        - createdAt
        - updatedAt
        - deleted
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        farmId: { type: string }
        localNumber: { type: integer, minimum: 1 }
        fruitDispatchNumber: { type: string }
        haulierName: { type: string }
        vehicleReg: { type: string }
        driverName: { type: string }
        notes: { type: string }
        status: { type: string, enum: [draft, submitted, accepted, rejected] }
        rejectReason: { type: [string, 'null'] }
        binIds:
          type: array
          description: A draft's bins in scan order; otherwise the submitted list.
          items: { $ref: '#/components/schemas/Uuid' }
        omittedBinIds:
          type: array
          description: Bins scanned into this batch that its last submit left out.
          items: { $ref: '#/components/schemas/Uuid' }
        confirmedBy: { type: [string, 'null'] }
        confirmedByName: { type: [string, 'null'] }
        confirmedAt: { type: [string, 'null'] }
        events:
          type: array
          items: { $ref: '#/components/schemas/BatchEvent' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    BatchEvent:
      type: object
      additionalProperties: false
      required: [type, occurredAt, actorName, reason]
      properties:
        type:
          type: string
          enum:
            - created
            - submitted
            - received
            - accepted
            - rejected
            - reopened
            - binsReturned
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        actorName:
          type: [string, 'null']
          description: Null for `received`, which the server records itself.
        reason:
          type: [string, 'null']
          description: Set for `rejected` only.

    # Requests and responses

    Error:
      type: object
      additionalProperties: false
      required: [reason, message]
      properties:
        reason: { type: string }
        message: { type: string }
    Credentials:
      type: object
      additionalProperties: false
      required: [username, password]
      properties:
        username: { type: string, minLength: 1, maxLength: 100 }
        password: { type: string, minLength: 1, maxLength: 200 }
    Session:
      type: object
      additionalProperties: false
      required: [token, user, expiresAt]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    Reference:
      type: object
      additionalProperties: false
      required: [binTypes, farm, user]
      properties:
        binTypes:
          type: array
          items: { $ref: '#/components/schemas/BinType' }
        farm: { $ref: '#/components/schemas/Farm' }
        user: { $ref: '#/components/schemas/User' }
    ChangesPage:
      type: object
      additionalProperties: false
      required:
        - bins
        - batches
        - nextCursor
        - hasMore
        - remainingCount
        - referenceVersion
        - serverTime
      properties:
        bins:
          type: array
          items: { $ref: '#/components/schemas/Bin' }
        batches:
          type: array
          items: { $ref: '#/components/schemas/Batch' }
        nextCursor: { $ref: '#/components/schemas/Timestamp' }
        hasMore: { type: boolean }
        remainingCount:
          type: integer
          minimum: 0
          description: The number of records after this page.
        referenceVersion:
          type: string
          description: An opaque hash that changes when `/sync/reference` does.
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    SyncOpList:
      type: array
      maxItems: 500
      items: { $ref: '#/components/schemas/SyncOp' }
    SyncOp:
      type: object
      required: [id, entity, entityId, kind, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [bin, batch] }
        entityId: { $ref: '#/components/schemas/Uuid' }
        kind: { type: string, enum: [upsert, delete, submit] }
        payload:
          description: >-
            One of the `*Payload` schemas. It is validated on its own, so an
            invalid payload fails only this operation.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    OperationResult:
      type: object
      additionalProperties: false
      required: [id, status, record]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [ok, conflict, error] }
        reason:
          type: string
          enum:
            - batch_not_draft
            - batch_not_empty
            - batch_not_found
            - batch_not_rejected
            - bin_not_found
            - bin_not_registered
            - bins_unavailable
            - duplicate_dispatch_number
            - duplicate_tag
            - superseded
            - forbidden
            - invalid_payload
        message: { type: string }
        code:
          type: string
          description: The bin's code, on a successful bin upsert.
        binIds:
          type: array
          description: The bins at fault, with `bins_unavailable`.
          items: { $ref: '#/components/schemas/Uuid' }
        record:
          description: The bin or batch after the whole request; null if this farm has none.
          oneOf:
            - $ref: '#/components/schemas/Bin'
            - $ref: '#/components/schemas/Batch'
            - type: 'null'

    # Operation payloads

    RegisterBinPayload:
      type: object
      description: bin, upsert. `tagA` and `tagB` must differ.
      additionalProperties: false
      required: [updatedAt, binTypeId, tagA, tagB]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        binTypeId: { $ref: '#/components/schemas/BinTypeId' }
        tagA: { $ref: '#/components/schemas/TagId' }
        tagB: { $ref: '#/components/schemas/TagId' }
        notes: { $ref: '#/components/schemas/BinNotes' }
    EditBinPayload:
      type: object
      description: bin, upsert. Holds only the changed fields.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        binTypeId: { $ref: '#/components/schemas/BinTypeId' }
        notes: { $ref: '#/components/schemas/BinNotes' }
    AddBinPayload:
      type: object
      description: bin, upsert. Adds the bin to a draft, or moves it from another.
      additionalProperties: false
      required: [updatedAt, batchId]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        batchId: { $ref: '#/components/schemas/Uuid' }
    RemoveBinPayload:
      type: object
      description: bin, upsert. Removes the bin from `previousBatchId`.
      additionalProperties: false
      required: [updatedAt, batchId, previousBatchId]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        batchId: { type: 'null' }
        previousBatchId: { $ref: '#/components/schemas/Uuid' }
    DeletePayload:
      type: object
      description: bin or batch, delete.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    CreateBatchPayload:
      type: object
      description: batch, upsert. A taken `localNumber` is replaced by a free one.
      additionalProperties: false
      required: [updatedAt, localNumber]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        localNumber: { type: integer, minimum: 1, maximum: 999999999 }
    EditBatchPayload:
      type: object
      description: batch, upsert. Holds only the changed fields, which may be incomplete.
      additionalProperties: false
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        fruitDispatchNumber: { type: string, maxLength: 12 }
        haulierName: { type: string, maxLength: 80 }
        vehicleReg: { type: string, maxLength: 12 }
        driverName: { $ref: '#/components/schemas/DriverName' }
        notes: { $ref: '#/components/schemas/BatchNotes' }
    SubmitBatchPayload:
      type: object
      description: batch, submit. The details and bins exactly as reviewed.
      additionalProperties: false
      required:
        - updatedAt
        - fruitDispatchNumber
        - haulierName
        - vehicleReg
        - driverName
        - notes
        - binIds
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        fruitDispatchNumber:
          type: string
          minLength: 6
          maxLength: 12
          pattern: '^[A-Za-z0-9-]{6,12}$'
        haulierName:
          { type: string, minLength: 2, maxLength: 80, pattern: '\S.*\S' }
        vehicleReg:
          { type: string, minLength: 2, maxLength: 12, pattern: '\S.*\S' }
        driverName: { $ref: '#/components/schemas/DriverName' }
        notes: { $ref: '#/components/schemas/BatchNotes' }
        binIds:
          type: array
          minItems: 1
          maxItems: 60
          uniqueItems: true
          items: { $ref: '#/components/schemas/Uuid' }
    ReopenBatchPayload:
      type: object
      description: batch, upsert. Turns a rejected batch back into a draft.
      additionalProperties: false
      required: [updatedAt, status]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        status: { type: string, enum: [draft] }
