"""Ports and certificates for the servers that tests start on the loopback interface."""

import socket
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

LOOPBACK_HOST = "127.0.0.1"


def bind_unused_port(port: int = 0) -> socket.socket:
    """Return a bound socket. It rejects connections, and after listen() it never responds."""
    bound_socket = socket.socket()
    # A fixed port can still have closed connections in the TIME_WAIT state.
    bound_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, port != 0)
    bound_socket.bind((LOOPBACK_HOST, port))
    return bound_socket


def get_port(bound_socket: socket.socket) -> int:
    return int(bound_socket.getsockname()[1])


def find_unused_port() -> int:
    with bind_unused_port() as bound_socket:
        return get_port(bound_socket)


def write_self_signed_certificate(path: Path) -> None:
    """Write a private key and its certificate for LOOPBACK_HOST to one PEM file."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test server")
    now = datetime.now(UTC)
    alternative_names = x509.SubjectAlternativeName([x509.IPAddress(ip_address(LOOPBACK_HOST))])
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(alternative_names, critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))
