FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/server ./cmd/server && mkdir /output/exhibits

# The certificates verify SMTP, S3, PostgreSQL and Redis over TLS.
FROM scratch
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /output/server /server
# A volume mounted here inherits the owner, so EXHIBIT_DIR=/exhibits is writable.
COPY --from=build --chown=65532:65532 /output/exhibits /exhibits
USER 65532:65532
EXPOSE 8080
ENTRYPOINT ["/server"]
