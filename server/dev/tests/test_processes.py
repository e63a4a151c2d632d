import socket

import pytest

from dev.processes import HOST, find_free_port


def test_free_port_stays_bound():
    port = find_free_port()

    with socket.socket() as other_socket, pytest.raises(OSError, match="already in use"):
        other_socket.bind((HOST, port))


def test_service_can_listen_on_a_free_port():
    port = find_free_port()

    with socket.create_server((HOST, port)), socket.create_connection((HOST, port)) as client:
        assert client.getpeername() == (HOST, port)
