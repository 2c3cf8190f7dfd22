import type { Dependencies } from '../../dependencies.ts';

export async function checkHealth({ pool }: Dependencies): Promise<{ status: 'ok' }> {
  const connection = await pool.getConnection();
  try {
    await connection.ping();
    return { status: 'ok' };
  } finally {
    connection.release();
  }
}
