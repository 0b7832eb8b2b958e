from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import Base64Bytes, BaseModel

from radstand.billing.app_store.payloads import SignedPayload
from radstand.billing.errors import InvalidReceiptError
from radstand.settings import Settings

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    OverflowError,
    ValueError,
    VerificationError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)

Payload = TypeVar("Payload", bound=SignedPayload)


class JwsHeader(BaseModel):
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


def verify_signing_key(
    settings: Settings, header: JwsHeader, signed_at: datetime
) -> EllipticCurvePublicKey:
    """Validate the chain against the configured root; the root in the header is ignored."""
    leaf, intermediate = map(x509.load_der_x509_certificate, header.x5c[:2])
    root = x509.load_der_x509_certificate(b64decode(settings.app_store_root_certificate))
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        # The default policy for a leaf requires a subjectAltName, which Apple's lacks.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    chain = verifier.verify(leaf, [intermediate]).chain
    # Apple's root also certifies developers. Only the App Store's chain has both extensions.
    chain[0].extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    chain[1].extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError(f"key_type={type(public_key).__name__} cannot verify ES256")
    return public_key


def verify_jws(settings: Settings, token: str, payload_class: type[Payload]) -> Payload:
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        header = JwsHeader.model_validate(unverified["header"])
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        public_key = verify_signing_key(settings, header, signed_at)
        return payload_class.model_validate(jwt.decode(token, public_key, algorithms=["ES256"]))
    except VERIFICATION_ERRORS as error:
        detail = f"Verifying a {payload_class.__name__} failed with {type(error).__name__}"
        raise InvalidReceiptError(detail) from error
