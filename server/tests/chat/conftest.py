import pytest

from tests.support.chat import open_thread
from tests.support.processes import ApiProcess
from tests.support.sockets import SocketClient


@pytest.fixture
async def thread(patient, clinic):
    return await open_thread(patient, clinic)


@pytest.fixture(scope="module")
async def api_process(environment):
    async with ApiProcess(environment) as process:
        yield process


@pytest.fixture
async def connect_socket(api_process):
    clients = []

    async def connect_client(token, process=api_process):
        client = SocketClient()
        clients.append(client)
        await client.open_connection(process.url, {"token": token})
        return client

    yield connect_client
    for client in clients:
        await client.socket.disconnect()


@pytest.fixture
async def patient_socket(connect_socket, patient):
    return await connect_socket(patient.token)


@pytest.fixture
async def clinic_socket(connect_socket, clinic):
    return await connect_socket(clinic.token)
