"""Signs payloads as the App Store does, under a root that only the dev settings trust."""

from base64 import b64encode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from radstand.billing.app_store.signatures import APPLE_INTERMEDIATE_OID, RECEIPT_SIGNING_OID

AUTHORITY_KEY_USAGE = x509.KeyUsage(
    key_cert_sign=True,
    crl_sign=True,
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    encipher_only=False,
    decipher_only=False,
)


class AppStoreSigner:
    def __init__(self, leaf_oid: x509.ObjectIdentifier | None = RECEIPT_SIGNING_OID) -> None:
        self.keys = {
            name: ec.generate_private_key(ec.SECP256R1())
            for name in ("leaf", "intermediate", "root")
        }
        self.root_certificate = self.issue_certificate("root", "root", None)
        self.chain = [
            self.issue_certificate("leaf", "intermediate", leaf_oid),
            self.issue_certificate("intermediate", "root", APPLE_INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def issue_certificate(
        self, subject: str, issuer: str, marker_oid: x509.ObjectIdentifier | None
    ) -> str:
        """Return the certificate as base64 of DER."""
        is_authority = subject != "leaf"
        builder = x509.CertificateBuilder(
            subject_name=x509.Name.from_rfc4514_string(f"CN=Sample App Store {subject}"),
            issuer_name=x509.Name.from_rfc4514_string(f"CN=Sample App Store {issuer}"),
            public_key=self.keys[subject].public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=datetime(2020, 1, 1, tzinfo=UTC),
            not_valid_after=datetime(2120, 1, 1, tzinfo=UTC),
        ).add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        if is_authority:
            builder = builder.add_extension(AUTHORITY_KEY_USAGE, critical=True)
        if marker_oid:
            marker = x509.UnrecognizedExtension(marker_oid, b"")
            builder = builder.add_extension(marker, critical=False)
        certificate = builder.sign(self.keys[issuer], SHA256())
        return b64encode(certificate.public_bytes(Encoding.DER)).decode()

    def sign_payload(self, payload: dict[str, Any]) -> str:
        return jwt.encode(payload, self.keys["leaf"], "ES256", headers={"x5c": self.chain})


DEV_SIGNER = AppStoreSigner()
