/** The texts of the iOS permission prompts. */
export const USAGE_DESCRIPTIONS = {
  en: {
    NSHealthShareUsageDescription:
      'Alun only saves your surf workouts. It reads nothing from Health.',
    NSHealthUpdateUsageDescription: 'Alun saves each session to Health as a surfing workout.',
    NSLocationWhenInUseUsageDescription:
      'Alun shows the surf spots nearest to you. Your position stays on this phone.',
    NSMotionUsageDescription:
      'Alun uses your watch’s sensors to count paddle strokes and measure the water temperature. It reads no motion data from this phone.',
  },
  id: {
    NSHealthShareUsageDescription:
      'Alun hanya menyimpan olahraga selancarmu dan tidak membaca apa pun dari Kesehatan.',
    NSHealthUpdateUsageDescription:
      'Alun menyimpan setiap sesi ke Kesehatan sebagai olahraga selancar.',
    NSLocationWhenInUseUsageDescription:
      'Alun menampilkan spot selancar terdekat. Posisimu tetap di ponsel ini.',
    NSMotionUsageDescription:
      'Alun memakai sensor jam tanganmu untuk menghitung kayuhan dan mengukur suhu air. Data gerak ponsel ini tidak dibaca.',
  },
};
