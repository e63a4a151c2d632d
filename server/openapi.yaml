openapi: 3.0.3
info:
  title: Sootline API
  version: 1.0.0
paths:
  /api/auth/login:
    post:
      operationId: login
      description: A correct temporary password gets 403 `password_change_required`
        and no token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/logout:
    post:
      operationId: logout
      description: Revoke the refresh token and the access tokens that were issued
        with it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/auth/refresh:
    post:
      operationId: refreshToken
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/register:
    post:
      operationId: register
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/set-password:
    post:
      operationId: setFirstPassword
      description: Replace a temporary password and sign in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FirstPasswordRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/centres:
    get:
      operationId: listCentres
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: query
        name: city_id
        schema:
          type: integer
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - centres
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCentreList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createCentre
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      tags:
      - centres
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CentreInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Centre'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/centres/{id}:
    patch:
      operationId: updateCentre
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - centres
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCentreInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Centre'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/cities:
    get:
      operationId: listCities
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - cities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCityList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/employees:
    get:
      operationId: listEmployees
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          enum:
          - admin
          - centre_manager
          - technician
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - employees
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEmployeeList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createEmployee
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      tags:
      - employees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedEmployee'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/employees/{id}:
    patch:
      operationId: updateEmployee
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - employees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEmployeeInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations:
    get:
      operationId: listOrganisations
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - Pending
          - Approved
          - Rejected
          type: string
          minLength: 1
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrganisationReviewList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}:
    patch:
      operationId: updateOrganisation
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganisationInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/approve:
    post:
      operationId: approveOrganisation
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationApprovalRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/reject:
    post:
      operationId: rejectOrganisation
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/resubmit:
    post:
      operationId: resubmitOrganisation
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/counts:
    get:
      operationId: getOrganisationCounts
      description: A viewset whose records have UUIDs. `serializer_class` is its response
        serializer.
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    CapacityStatus:
      enum:
      - has_space
      - busy
      type: string
    Centre:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        city:
          type: string
        address:
          type: string
        phone:
          type: string
        latitude:
          type: number
          format: double
          nullable: true
        longitude:
          type: number
          format: double
          nullable: true
        capacity:
          type: integer
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
        capacity_status:
          $ref: '#/components/schemas/CapacityStatus'
        open_job_count:
          type: integer
          nullable: true
          description: Null except for admins.
        distance_km:
          type: number
          format: double
          nullable: true
          description: Straight line from city_id.
      required:
      - id
      - name
      - city
      - address
      - phone
      - latitude
      - longitude
      - capacity
      - is_active
      - is_accepting_jobs
      - capacity_status
      - open_job_count
      - distance_km
    CentreInputRequest:
      type: object
      description: Omitted coordinates are looked up by city name.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        city:
          type: string
          minLength: 1
          maxLength: 100
        address:
          type: string
          maxLength: 500
        phone:
          type: string
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        capacity:
          type: integer
          maximum: 32767
          minimum: 1
          description: Number of open jobs at which the centre is busy.
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
      required:
      - city
      - name
    CentreSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        city:
          type: string
          maxLength: 100
        address:
          type: string
          maxLength: 500
        phone:
          type: string
          maxLength: 16
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
      required:
      - id
      - name
      - city
      - address
      - phone
      - is_active
      - is_accepting_jobs
    City:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        state:
          type: string
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
      required:
      - id
      - name
      - state
      - latitude
      - longitude
    CreatedEmployee:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
        centre:
          allOf:
          - $ref: '#/components/schemas/CentreSummary'
          nullable: true
        is_active:
          type: boolean
        has_temporary_password:
          type: boolean
        temporary_password_expires_at:
          type: string
          format: date-time
          nullable: true
          description: Set while the password is one that an admin issued.
        created_at:
          type: string
          format: date-time
        temporary_password:
          type: string
          description: Returned only this once.
      required:
      - id
      - name
      - email
      - phone
      - role
      - centre_id
      - centre
      - is_active
      - has_temporary_password
      - temporary_password_expires_at
      - created_at
      - temporary_password
    Employee:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
        centre:
          allOf:
          - $ref: '#/components/schemas/CentreSummary'
          nullable: true
        is_active:
          type: boolean
        has_temporary_password:
          type: boolean
        temporary_password_expires_at:
          type: string
          format: date-time
          nullable: true
          description: Set while the password is one that an admin issued.
        created_at:
          type: string
          format: date-time
      required:
      - id
      - name
      - email
      - phone
      - role
      - centre_id
      - centre
      - is_active
      - has_temporary_password
      - temporary_password_expires_at
      - created_at
    EmployeeInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        phone:
          type: string
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
          description: Required for centre staff, and ignored for an admin.
        is_active:
          type: boolean
      required:
      - email
      - name
      - role
    EmployeeRole:
      enum:
      - admin
      - centre_manager
      - technician
      type: string
    FirstPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        temporary_password:
          type: string
          minLength: 1
          maxLength: 128
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - new_password
      - temporary_password
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
        role:
          $ref: '#/components/schemas/Role'
        is_owner:
          type: boolean
          default: false
        organisation:
          allOf:
          - $ref: '#/components/schemas/Organisation'
          nullable: true
        centre:
          allOf:
          - $ref: '#/components/schemas/CentreSummary'
          nullable: true
      required:
      - id
      - name
      - email
      - phone
      - role
      - is_owner
      - organisation
      - centre
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        gstin:
          type: string
          maxLength: 15
        state_code:
          type: string
          maxLength: 2
        address:
          type: string
          maxLength: 500
        status:
          allOf:
          - $ref: '#/components/schemas/OrganisationStatus'
          default: Pending
        reject_reason:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - id
      - name
      - gstin
      - state_code
      - address
      - status
      - reject_reason
      - created_at
    OrganisationApprovalRequest:
      type: object
      properties:
        gstin:
          type: string
          minLength: 1
          description: The GSTIN that the admin saw.
      required:
      - gstin
    OrganisationCounts:
      type: object
      properties:
        pending:
          type: integer
        approved:
          type: integer
        rejected:
          type: integer
      required:
      - pending
      - approved
      - rejected
    OrganisationOwner:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
      required:
      - id
      - name
      - email
      - phone
    OrganisationReview:
      type: object
      description: An organisation with what an admin needs in order to decide on
        it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        gstin:
          type: string
          maxLength: 15
        state_code:
          type: string
          maxLength: 2
        address:
          type: string
          maxLength: 500
        status:
          allOf:
          - $ref: '#/components/schemas/OrganisationStatus'
          default: Pending
        reject_reason:
          type: string
        created_at:
          type: string
          format: date-time
        owner:
          allOf:
          - $ref: '#/components/schemas/OrganisationOwner'
          nullable: true
        has_valid_gstin_checksum:
          type: boolean
        has_duplicate_gstin:
          type: boolean
          description: Another Pending or Approved organisation has the same GSTIN.
        is_gstin_taken:
          type: boolean
          description: Another Approved organisation has the same GSTIN, which blocks
            approval.
      required:
      - id
      - name
      - gstin
      - state_code
      - address
      - status
      - reject_reason
      - created_at
      - owner
      - has_valid_gstin_checksum
      - has_duplicate_gstin
      - is_gstin_taken
    OrganisationStatus:
      enum:
      - Pending
      - Approved
      - Rejected
      type: string
    PaginatedCentreList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Centre'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedCityList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedEmployeeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Employee'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedOrganisationReviewList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrganisationReview'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PatchedCentreInputRequest:
      type: object
      description: Omitted coordinates are looked up by city name.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        city:
          type: string
          minLength: 1
          maxLength: 100
        address:
          type: string
          maxLength: 500
        phone:
          type: string
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        capacity:
          type: integer
          maximum: 32767
          minimum: 1
          description: Number of open jobs at which the centre is busy.
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
    PatchedEmployeeInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        phone:
          type: string
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
          description: Required for centre staff, and ignored for an admin.
        is_active:
          type: boolean
    PatchedOrganisationInputRequest:
      type: object
      description: An omitted state_code follows gstin.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        gstin:
          type: string
          minLength: 1
        state_code:
          type: string
          minLength: 1
          maxLength: 2
        address:
          type: string
          minLength: 1
          maxLength: 500
    PatchedProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    RegistrationRequest:
      type: object
      properties:
        company_name:
          type: string
          minLength: 1
          maxLength: 200
        gstin:
          type: string
          minLength: 1
        state_code:
          type: string
          minLength: 1
          maxLength: 2
        address:
          type: string
          minLength: 1
          maxLength: 500
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - address
      - company_name
      - email
      - gstin
      - name
      - password
      - phone
      - state_code
    Role:
      enum:
      - oem
      - admin
      - centre_manager
      - technician
      type: string
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    ErrorItem:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the cause.
        detail:
          type: string
        attr:
          type: string
          nullable: true
          description: Path of the field.
      required:
      - code
      - detail
      - attr
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorItem'
      required:
      - type
      - errors
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: Any 4xx or 5xx response.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
